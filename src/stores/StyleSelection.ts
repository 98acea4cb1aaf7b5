import type {Style} from '../domain/style';

export interface StyleRequest {
  purpose: 'style' | 'baseStyle';
  /** Listed first, for a line of an entry list that could mean several styles. */
  candidateStyleIds: readonly string[];
  onSelect(style: Style): void;
}

/** Carries a form's request to the style picker, which is a separate React root whose route holds no callback. */
export class StyleSelection {
  request: StyleRequest | null = null;

  setRequest(request: StyleRequest): void {
    this.request = request;
  }
}
