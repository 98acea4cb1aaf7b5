import {render, screen} from '@testing-library/react-native';
import Svg, {Rect, Text} from 'react-native-svg';
import {createTextStyle, drawFrame, drawText} from '../pdf/drawing';
import {PagePreview} from './PagePreview';

function renderPreview(commands = []) {
  render(<PagePreview page={{width: 612, height: 792, commands}} width={306} label="Scoresheet for entry 1042" />);
}

test('PagePreview is one image with the given label', () => {
  renderPreview([drawText('Hops', 20, 30, createTextStyle(10))]);

  expect(screen.getAllByRole('img', {name: 'Scoresheet for entry 1042'})).toHaveLength(1);
});

test('PagePreview keeps the aspect ratio of the page', () => {
  renderPreview();

  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({width: 306, height: 396, viewBox: '0 0 612 792'});
});

test('PagePreview positions each character by its width in the PDF', () => {
  renderPreview([drawText('123', 20, 30, createTextStyle(10))]);

  expect(screen.UNSAFE_getByType(Text).props.x).toEqual([20, expect.closeTo(25.56), expect.closeTo(31.12)]);
});

test('PagePreview draws a frame without a fill', () => {
  renderPreview([drawFrame({x: 10, y: 10, width: 50, height: 20})]);

  expect(screen.UNSAFE_getAllByType(Rect).at(-1).props).toMatchObject({fill: 'none', strokeWidth: 1});
});
