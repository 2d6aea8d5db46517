import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {ActivityFigures} from './ActivityFigures';
import {FuelBar} from './FuelBar';
import {NoFindingsNotice} from './NoFindingsNotice';
import {describeFindingsPurpose} from './findingGroups';
import type {Compliance} from '../../../api/generated';
import {Card, CardHeader} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {DataTable} from '../../../components/DataTable';
import {Figure, FigureRow} from '../../../components/Figure';
import {Notice} from '../../../components/Notice';
import {NARROW_SCREEN_WIDTH} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {formatCount, formatNumber, formatTonnes} from '../../../utils/numberFormat';
import {DCS_OUT_OF_SCOPE_TEXT} from '../../resultTexts/dcsTexts';
import {useCurrentUser} from '../../session/sessionContext';
import {StatusNotice} from '../StatusNotice';

interface DcsCardProps {
  compliance: Compliance;
  onOpen: () => void;
}

export function DcsCard({compliance, onOpen}: DcsCardProps): ReactElement {
  const {dcs, vessel, findings, isLocked} = compliance;
  const {getChartColor} = useTheme();
  const user = useCurrentUser();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const inScopeLabel = isNarrow ? 'In scope' : `In scope · ${formatNumber(vessel.grossTonnage)} GT`;
  return (
    <Card>
      <CardHeader title="IMO DCS" onPress={onOpen}>
        <Chip
          tone={dcs.isInScope ? 'success' : 'neutral'}
          icon={dcs.isInScope ? Check : undefined}
          label={dcs.isInScope ? inScopeLabel : 'Not in scope'}
        />
      </CardHeader>
      {!dcs.isInScope && <StatusNotice text={DCS_OUT_OF_SCOPE_TEXT} />}
      <Figure isHeadline value={formatTonnes(dcs.co2Tonnes)} unit="t CO₂" />
      <FigureRow>
        <Figure label="Fuel" value={formatTonnes(dcs.fuelTonnes)} unit="t" />
        <ActivityFigures dcs={dcs} />
      </FigureRow>
      <FuelBar series={dcs.fuels} quantities={dcs.fuels} maxTonnes={dcs.fuelTonnes} />
      {dcs.fuels.length > 0 && (
        <DataTable
          headers={['Fuel type', 'Fuel, t', 'CO₂, t']}
          rows={dcs.fuels.map(({name, tonnes, co2Tonnes}, index) => ({
            label: name,
            values: [tonnes, co2Tonnes].map(formatTonnes),
            swatchColor: getChartColor(index),
          }))}
        />
      )}
      {findings.length === 0 ? (
        <NoFindingsNotice compliance={compliance} onPress={onOpen} />
      ) : (
        <Notice
          tone="warning"
          icon={ListChecks}
          title={`${formatCount(findings.length, 'thing')} ${describeFindingsPurpose(user, isLocked)}`}
          onPress={onOpen}
        />
      )}
    </Card>
  );
}
