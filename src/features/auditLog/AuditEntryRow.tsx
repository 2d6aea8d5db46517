import type {LucideIcon} from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Ship from 'lucide-react-native/icons/ship';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {listEntryDetails} from './entryDetails';
import type {ExpansionProps} from './useExpandedEntries';
import {useFuelNames} from '../../api/cachedQueries';
import type {AuditEntity, AuditEntry} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Icon, IconTile} from '../../components/Icon';
import {Row, Stack} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import type {Tone} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/useTheme';
import {formatCount} from '../../utils/numberFormat';

const MAX_COLLAPSED_DETAIL_COUNT = 4;

const ENTITY_ICONS: Partial<Record<AuditEntity, LucideIcon>> = {
  company: Building,
  member: User,
  invite: Ticket,
  reset_code: KeyRound,
  vessel: Ship,
  voyage: Route,
  period_lock: Lock,
  emission_factor: Fuel,
  cii_reference: Gauge,
};

function getTileProps({entity, action}: AuditEntry): {icon: LucideIcon; tone: Tone} {
  if (action === 'delete') {
    return entity === 'period_lock'
      ? {icon: LockOpen, tone: 'warning'}
      : {icon: Trash, tone: 'danger'};
  }
  return action === 'update'
    ? {icon: ENTITY_ICONS[entity] ?? Pencil, tone: 'primary'}
    : {icon: ENTITY_ICONS[entity] ?? FileText, tone: 'neutral'};
}

interface AuditEntryRowProps extends ExpansionProps {
  entry: AuditEntry;
  headline: string;
  caption: string;
}

/** A long edit shows its first changes until it is tapped. A whole record's values stay hidden. */
export function AuditEntryRow(props: AuditEntryRowProps): ReactElement {
  const {entry, headline, caption, isExpanded, onToggle} = props;
  const styles = useStyles();
  const details = listEntryDetails(entry, useFuelNames());
  const isExpandable = details.length > MAX_COLLAPSED_DETAIL_COUNT;
  const collapsedCount = entry.action === 'update' ? MAX_COLLAPSED_DETAIL_COUNT - 1 : 0;
  const visibleDetails = isExpandable && !isExpanded ? details.slice(0, collapsedCount) : details;
  const hiddenCount = details.length - visibleDetails.length;

  const content = (
    <>
      <Row gap={12} align="flex-start">
        <IconTile {...getTileProps(entry)} />
        <Stack isFlexible>
          <AppText weight="medium">{headline}</AppText>
          <Caption>{caption}</Caption>
        </Stack>
        {isExpandable && <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
      </Row>
      {visibleDetails.length > 0 && (
        <Stack gap={4} style={styles.details}>
          {visibleDetails.map((detail, index) => (
            <Caption key={index} color="text">
              {detail}
            </Caption>
          ))}
          {hiddenCount > 0 && (
            <Caption color="primary" weight="semibold">
              Show {formatCount(hiddenCount, 'more change')}
            </Caption>
          )}
        </Stack>
      )}
    </>
  );
  return isExpandable ? (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {gap: 8, paddingVertical: 12},
  details: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
