import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {CiiChart} from './CiiChart';
import {canManageCompany} from '../../../../core/permissions/permissions';
import type {Compliance} from '../../../api/generated';
import {Card, CardHeader} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Figure, FigureRow} from '../../../components/Figure';
import {Row, Stack} from '../../../components/Layout';
import {RatingBadge} from '../../../components/RatingBadge';
import {NARROW_SCREEN_WIDTH} from '../../../theme/metrics';
import {formatCii, formatNumber} from '../../../utils/numberFormat';
import {useRootNavigation} from '../../../utils/routes';
import {
  CII_STATUS_TEXTS,
  CORRECTIVE_PLAN_TEXTS,
  describeCiiMargin,
  describeIndicativeRating,
} from '../../resultTexts/ciiTexts';
import {useCurrentUser} from '../../session/sessionContext';
import {StatusNotice} from '../StatusNotice';
import {hasYearEnded} from '../dcs/completeness';

function formatOptionalCii(cii: number | null): string {
  return cii === null ? '—' : formatCii(cii);
}

function CiiNotice({compliance: {cii, year}}: {compliance: Compliance}): ReactElement | null {
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  if (cii.status === 'reference_missing') {
    const action = {
      label: 'Open the CII table',
      onPress: () => navigation.navigate('CiiReference', {}),
    };
    const actions = canManageCompany(user) ? [action] : [];
    return <StatusNotice tone="warning" text={CII_STATUS_TEXTS[cii.status]} actions={actions} />;
  }
  if (cii.status !== 'rated') {
    return <StatusNotice text={CII_STATUS_TEXTS[cii.status]} />;
  }
  if (cii.correctivePlanReason) {
    const text = CORRECTIVE_PLAN_TEXTS[cii.correctivePlanReason];
    return <StatusNotice tone="warning" icon={ClipboardList} text={text} />;
  }
  return cii.isIndicative ? <StatusNotice text={describeIndicativeRating(year)} /> : null;
}

interface CiiCardProps {
  compliance: Compliance;
  onOpen?: () => void;
}

export function CiiCard({compliance, onOpen}: CiiCardProps): ReactElement {
  const {cii} = compliance;
  const margin = describeCiiMargin(cii);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <Card>
      <CardHeader title="Carbon intensity (CII)" onPress={onOpen}>
        {cii.rating && !hasYearEnded(compliance) && <Chip label="So far" />}
      </CardHeader>
      <Row gap={12}>
        <RatingBadge rating={cii.rating} size={isNarrow ? 40 : 56} />
        <Stack isFlexible>
          <FigureRow>
            <Figure label="Attained" value={formatOptionalCii(cii.attainedCii)} />
            <Figure label="Required" value={formatOptionalCii(cii.requiredCii)} />
            {margin && (
              <Figure label={margin.label} value={formatNumber(margin.percent, 1)} unit="%" />
            )}
          </FigureRow>
        </Stack>
      </Row>
      <CiiNotice compliance={compliance} />
      {cii.attainedCii !== null && (
        <CiiChart compliance={compliance} attainedCii={cii.attainedCii} />
      )}
    </Card>
  );
}
