import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {type CiiRows, isDefaultLine, listShipTypeRows} from './ciiRows';
import {CAPACITY_BASIS_LABELS, formatSizeBand} from './rowTexts';
import type {CiiReferenceRow} from '../../../../core/cii/ciiReferenceSchemas';
import {CII_RATINGS} from '../../../../core/cii/ciiSchemas';
import type {ShipType} from '../../../../core/vessel/vesselSchemas';
import {Caption} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Stack} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {RatingBadge} from '../../../components/RatingBadge';
import {SectionHeader} from '../../../components/SectionHeader';
import {SHIP_TYPE_LABELS} from '../../../utils/labels';
import {useRootNavigation} from '../../../utils/routes';
import {CAPACITY_UNITS} from '../../resultTexts/ciiTexts';
import {formatCoefficient, formatParameter} from '../parameterFormat';

function describeLine(row: CiiReferenceRow): string {
  const text = `a\u00a0=\u00a0${formatCoefficient(row.coefficientA)} · c\u00a0=\u00a0${formatParameter(row.exponentC)}`;
  return row.referenceCapacity
    ? `${text}\nCapacity fixed at ${formatParameter(row.referenceCapacity)}\u00a0${CAPACITY_UNITS[row.capacityBasis]}`
    : text;
}

/** The five ratings, with each boundary between the two that it separates. */
function BoundaryScale({boundaries}: {boundaries: number[]}): ReactElement {
  const texts = boundaries.map(boundary => formatParameter(boundary, 2));
  return (
    <Row canWrap gap={3} accessible role="img" aria-label={`Rating boundaries ${texts.join(', ')}`}>
      {CII_RATINGS.map((rating, index) => (
        <Fragment key={rating}>
          <RatingBadge rating={rating} size={20} />
          {index < texts.length && <Caption color="text">{texts[index]}</Caption>}
        </Fragment>
      ))}
    </Row>
  );
}

interface ShipTypeSectionProps {
  shipType: ShipType;
  rows: CiiRows;
  isEditable: boolean;
}

export function ShipTypeSection({
  shipType,
  rows,
  isEditable,
}: ShipTypeSectionProps): ReactElement | null {
  const navigation = useRootNavigation();
  const shipTypeRows = listShipTypeRows(rows, shipType);
  const capacityBasis = shipTypeRows[0]?.capacityBasis;
  if (!capacityBasis) {
    return null;
  }

  function openRowForm({minCapacity}: CiiReferenceRow): void {
    navigation.navigate('CiiRowForm', {shipType, minCapacity});
  }

  return (
    <Stack gap={12} role="group" aria-label={SHIP_TYPE_LABELS[shipType]}>
      <SectionHeader
        title={SHIP_TYPE_LABELS[shipType]}
        detail={CAPACITY_BASIS_LABELS[capacityBasis]}
      />
      <ListCard>
        {shipTypeRows.map(row => (
          <ListRow
            key={row.minCapacity}
            title={formatSizeBand(row, shipTypeRows)}
            subtitle={describeLine(row)}
            onPress={isEditable ? () => openRowForm(row) : undefined}>
            <Row canWrap style={styles.details}>
              <BoundaryScale boundaries={row.ratingBoundaries} />
              {!isDefaultLine(row) && <Chip tone="warning" label="Not the IMO default" />}
            </Row>
          </ListRow>
        ))}
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({details: {alignSelf: 'stretch', marginTop: 6}});
