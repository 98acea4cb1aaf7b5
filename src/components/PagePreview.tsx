import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect, Text} from 'react-native-svg';
import {measureText} from '../pdf/fontMetrics';
import type {DrawCommand, Page, TextCommand} from '../pdf/page';

const PAPER_GRAY = 1;

interface PagePreviewProps {
  page: Page;
  width: number;
  /** What a screen reader announces for the page. */
  label: string;
}

function formatGray(grayLevel: number): string {
  const channel = Math.round(grayLevel * 255);
  return `rgb(${channel}, ${channel}, ${channel})`;
}

/**
 * Android substitutes its system font for Helvetica, and react-native-svg does not pass `textLength` to the native
 * views. An x coordinate for each character keeps every line as wide as it is in the PDF.
 */
function listCharacterPositions(command: TextCommand): number[] {
  let nextX = command.x;
  return Array.from(command.text, character => {
    const x = nextX;
    nextX += measureText(character, command);
    return x;
  });
}

function renderCommand(command: DrawCommand, index: number): ReactElement {
  const color = formatGray(command.grayLevel);
  if (command.type === 'rectangle') {
    const {x, y, width, height, strokeWidth} = command;
    const paint = strokeWidth === null ? {fill: color} : {fill: 'none', stroke: color, strokeWidth};
    return <Rect key={index} x={x} y={y} width={width} height={height} {...paint} />;
  }
  return (
    <Text
      key={index}
      x={listCharacterPositions(command)}
      y={command.y}
      fill={color}
      fontFamily="Helvetica, Arial, sans-serif"
      fontSize={command.fontSize}
      fontWeight={command.fontWeight === 'bold' ? 'bold' : 'normal'}
      kerning={0}
    >
      {command.text}
    </Text>
  );
}

/** Draws the commands that `writePdf` serializes, scaled to `width`. The paper is white in both themes. */
export const PagePreview = memo(function PagePreview({page, width, label}: PagePreviewProps) {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={(width * page.height) / page.width} viewBox={`0 0 ${page.width} ${page.height}`}>
        <Rect width={page.width} height={page.height} fill={formatGray(PAPER_GRAY)} />
        {page.commands.map(renderCommand)}
      </Svg>
    </View>
  );
});
