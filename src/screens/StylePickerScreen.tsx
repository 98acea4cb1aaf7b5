import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {EmptyState} from '../components/EmptyState';
import {ListRow} from '../components/ListRow';
import {StyleTile} from '../components/StyleTile';
import {SearchField} from '../components/TextField';
import {formatStyleLabel, type Style} from '../domain/style';
import {STYLES} from '../guidelines/styleCatalog';
import {searchStyles} from '../guidelines/styleSearch';
import type {FlightModel} from '../stores/FlightModel';
import type {StyleRequest} from '../stores/StyleSelection';
import {buildGroupedRows, GroupedListScreen, type GroupedRow} from './shared/GroupedListScreen';
import {useTopBar} from './shared/navigationHooks';
import {useNavigator, useStores} from './shared/ScreenContext';

function describeStyle({vitalStatistics, acceptsBaseStyle}: Style): string {
  if (vitalStatistics === null) {
    return acceptsBaseStyle ? 'Varies with the base style' : '';
  }
  const {abv, ibu} = vitalStatistics;
  return `${abv.min}–${abv.max}% · ${ibu.min}–${ibu.max} IBU`;
}

function buildStyleRows(query: string, request: StyleRequest | null, flight: FlightModel): GroupedRow<Style>[] {
  const styles = request?.purpose === 'baseStyle' ? STYLES.filter(({acceptsBaseStyle}) => !acceptsBaseStyle) : STYLES;
  const matches = searchStyles(styles, query);
  const candidateIds = request?.candidateStyleIds ?? [];
  const leadingIds = new Set(candidateIds.length > 0 ? candidateIds : flight.entries.map(({record}) => record.styleId));
  const leadingStyles = matches.filter(({id}) => leadingIds.has(id));
  const getHeading = (style: Style): string => {
    if (leadingIds.has(style.id)) {
      return candidateIds.length > 0 ? 'Possible matches' : 'In this flight';
    }
    if (query.trim() === '') {
      return style.category;
    }
    return leadingStyles.length > 0 ? 'Other matches' : 'Matches';
  };
  return buildGroupedRows([...leadingStyles, ...matches.filter(({id}) => !leadingIds.has(id))], getHeading);
}

export const StylePickerScreen = observer(function StylePickerScreen({flight}: {flight: FlightModel}) {
  const {request} = useStores().styleSelection;
  const navigator = useNavigator();
  const [query, setQuery] = useState('');
  useTopBar({title: request?.purpose === 'baseStyle' ? 'Choose a base style' : 'Choose a style'});

  const selectStyle = (style: Style): void => {
    if (navigator.isActive()) {
      request?.onSelect(style);
      navigator.goBack();
    }
  };

  return (
    <GroupedListScreen
      header={<SearchField label="Search styles" placeholder="Code or name" query={query} onChange={setQuery} />}
      rows={buildStyleRows(query, request, flight)}
      renderRow={(style, edges) => (
        <ListRow
          {...edges}
          title={style.name}
          subtitle={describeStyle(style)}
          accessibilityLabel={[formatStyleLabel(style), describeStyle(style)].filter(Boolean).join(', ')}
          leading={<StyleTile style={style} />}
          trailing={null}
          onPress={() => selectStyle(style)}
        />
      )}
      emptyState={
        <EmptyState title="No style matches" message="Try a code such as 21A, or part of a name such as stout." />
      }
    />
  );
});
