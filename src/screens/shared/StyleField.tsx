import type {ReactElement} from 'react';
import {SelectField, type FieldProps} from '../../components/Field';
import {StyleTile} from '../../components/StyleTile';
import {formatStyleLabel, type Style} from '../../domain/style';

interface StyleFieldProps extends FieldProps {
  label: string;
  style: Style | undefined;
  onPress(): void;
}

export function StyleField({style, ...props}: StyleFieldProps): ReactElement {
  return (
    <SelectField
      {...props}
      value={style?.name ?? null}
      accessibleValue={style && formatStyleLabel(style)}
      placeholder={`Choose a ${props.label.toLowerCase()}`}
      icon="chevronRight"
      leading={style && <StyleTile style={style} />}
    />
  );
}
