import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {
  type FleetColumn,
  type FleetSort,
  getCo2Tonnes,
  getNextSort,
  getTaxableTonnes,
  listFigureRemarks,
} from './fleetTable';
import type {FleetReportRow} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Row, Stack} from '../../components/Layout';
import {RatingBadge} from '../../components/RatingBadge';
import {Touchable} from '../../components/Touchable';
import type {Tone} from '../../theme/colors';
import {MIN_TOUCH_SIZE, NARROW_SCREEN_WIDTH} from '../../theme/metrics';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {SHIP_TYPE_LABELS} from '../../utils/labels';
import {formatCount, formatNumber} from '../../utils/numberFormat';
import {useRootNavigation} from '../../utils/routes';
import {CHANGED_SINCE_LOCK_TEXT} from '../resultTexts/lockTexts';

const MIN_NAME_WIDTH = 76;
const FIGURE_WIDTH = 66;

/** The table's columns. With large text, the figures move under the name. */
function Columns({name, co2, ets, cii}: Record<FleetColumn, ReactNode>): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const figureStyle = [styles.figure, {width: FIGURE_WIDTH * fontScale}];
  return (
    <Row canWrap gap={0}>
      <View style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>{name}</View>
      <Row gap={0} style={styles.figures}>
        <View style={figureStyle}>{co2}</View>
        <View style={figureStyle}>{ets}</View>
        <View style={styles.rating}>{cii}</View>
      </Row>
    </Row>
  );
}

interface FleetTableHeaderProps {
  sort: FleetSort;
  onSortChange: (sort: FleetSort) => void;
}

export function FleetTableHeader({sort, onSortChange}: FleetTableHeaderProps): ReactElement {
  function renderSortButton(column: FleetColumn, label: string, spokenName: string): ReactElement {
    const isActive = sort.column === column;
    const direction = sort.isDescending ? 'descending' : 'ascending';
    return (
      <Touchable
        aria-label={`Sort by ${spokenName}${isActive ? `, now ${direction}` : ''}`}
        onPress={() => onSortChange(getNextSort(sort, column))}
        style={[styles.sortButton, column === 'name' && styles.nameSortButton]}>
        {isActive && (
          <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={14} color="primary" />
        )}
        <Caption
          weight={isActive ? 'semibold' : 'regular'}
          color={isActive ? 'primary' : 'textSecondary'}>
          {label}
        </Caption>
      </Touchable>
    );
  }

  return (
    <Columns
      name={renderSortButton('name', 'Vessel', 'vessel name')}
      co2={renderSortButton('co2', 'CO₂, t', 'CO₂')}
      ets={renderSortButton('ets', 'ETS, t', 'ETS taxable tonnes')}
      cii={renderSortButton('cii', 'CII', 'CII rating')}
    />
  );
}

function listChips(row: FleetReportRow): {label: string; tone: Tone}[] {
  const warnings = [
    row.hasChangedSinceLock && CHANGED_SINCE_LOCK_TEXT.title,
    row.findingCount > 0 && formatCount(row.findingCount, 'finding'),
  ].filter(label => label !== false);
  return [
    ...warnings.map(label => ({label, tone: 'warning' as const})),
    ...listFigureRemarks(row).map(label => ({label, tone: 'neutral' as const})),
  ];
}

function TonnesCell({tonnes}: {tonnes: number | null}): ReactElement {
  return (
    <AppText
      align="right"
      weight="medium"
      color={tonnes === null ? 'textSecondary' : 'text'}
      numberOfLines={1}
      adjustsFontSizeToFit>
      {tonnes === null ? '—' : formatNumber(tonnes)}
    </AppText>
  );
}

/** Opens the vessel's Compliance tab on the row's year. */
export function FleetTableRow({row}: {row: FleetReportRow}): ReactElement {
  const navigation = useRootNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const {vesselId, year, name, ciiRating} = row;
  const [co2Tonnes, taxableTonnes] = [getCo2Tonnes(row), getTaxableTonnes(row)];
  const subtitle = `${SHIP_TYPE_LABELS[row.shipType]}${row.isArchived ? ' · Archived' : ''}`;
  const chips = listChips(row);
  const spokenParts = [
    name,
    subtitle,
    co2Tonnes !== null && `CO₂ ${formatNumber(co2Tonnes)} t`,
    taxableTonnes !== null && `ETS taxable ${formatNumber(taxableTonnes)} t`,
    ciiRating && `CII rating ${ciiRating}`,
    row.isLocked && 'Locked',
    ...chips.map(chip => chip.label),
  ];
  const title = (
    <Row gap={4}>
      <AppText weight="semibold" style={styles.title}>
        {name}
      </AppText>
      {row.isLocked && <Icon icon={Lock} size={14} />}
    </Row>
  );

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join('; ')}
      onPress={() => navigation.navigate('VesselDetail', {vesselId, tab: 'Compliance', year})}
      style={styles.row}>
      {isNarrow && title}
      <Columns
        name={
          <Stack>
            {!isNarrow && title}
            <Caption>{subtitle}</Caption>
          </Stack>
        }
        co2={<TonnesCell tonnes={co2Tonnes} />}
        ets={<TonnesCell tonnes={taxableTonnes} />}
        cii={<RatingBadge rating={ciiRating} size={28} />}
      />
      {chips.length > 0 && (
        <Row canWrap gap={4} style={styles.chips}>
          {chips.map((chip, index) => (
            <Chip key={index} {...chip} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10},
  title: {minWidth: 0},
  chips: {marginTop: 6},
  name: {flexGrow: 1},
  figures: {marginLeft: 'auto', maxWidth: '100%'},
  figure: {flexShrink: 1},
  rating: {minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end'},
  sortButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  nameSortButton: {flexDirection: 'row-reverse'},
});
