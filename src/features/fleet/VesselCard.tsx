import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {calculateElapsedHours, getCurrentTime, isBefore} from '../../../core/common/time';
import {isReportGap} from '../../../core/noonReport/reportPeriod';
import type {ReportStatus, Vessel, VoyageRoute} from '../../api/generated';
import {AppText, Caption} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Row, Stack} from '../../components/Layout';
import {RatingBadge} from '../../components/RatingBadge';
import {selectUnsentRecordCount} from '../../sync/queueSlice';
import {formatRoute, formatVesselIdentity, REPORT_STATUS_LABELS} from '../../utils/labels';
import {useRootNavigation} from '../../utils/routes';
import {useAppSelector} from '../../utils/storeHooks';
import {REPORT_STATUS_ICONS} from '../noonReports/statusIcons';
import {VesselAvatar} from '../vessels/VesselAvatar';

/** The latest report decides, unless the vessel has departed or arrived since. */
function getCurrentStatus(vessel: Vessel, voyage: VoyageRoute): ReportStatus {
  const {latestReportTime, latestReportStatus} = vessel;
  const lastEventTime = voyage.arrivalTime ?? voyage.departureTime;
  if (latestReportTime && latestReportStatus && isBefore(lastEventTime, latestReportTime)) {
    return latestReportStatus;
  }
  return voyage.arrivalTime ? 'at_berth' : 'at_sea';
}

function VesselActivity({vessel}: {vessel: Vessel}): ReactElement {
  const unsentCount = useAppSelector(state => selectUnsentRecordCount(state, vessel.id));
  const {latestReportTime, currentVoyage} = vessel;
  if (vessel.isArchived) {
    return <Chip label="Archived" />;
  }
  if (unsentCount > 0) {
    return <Chip tone="primary" icon={CloudUpload} label={`${unsentCount} to send`} />;
  }
  if (latestReportTime && isReportGap(latestReportTime, getCurrentTime())) {
    const hours = Math.floor(calculateElapsedHours(latestReportTime, getCurrentTime()));
    const duration = hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
    return <Chip tone="warning" icon={Clock} label={`No report for ${duration}`} />;
  }
  if (!currentVoyage) {
    return <Caption>No voyage yet</Caption>;
  }
  const status = getCurrentStatus(vessel, currentVoyage);
  const portText = [REPORT_STATUS_LABELS[status], currentVoyage.arrivalPort?.name].filter(Boolean);
  return (
    <>
      <Icon icon={REPORT_STATUS_ICONS[status]} size={14} />
      <Caption weight="medium" color="text" numberOfLines={2}>
        {status === 'at_sea' ? formatRoute(currentVoyage) : portText.join(', ')}
      </Caption>
    </>
  );
}

export const VesselCard = memo(function VesselCard({vessel}: {vessel: Vessel}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Card padding={12} onPress={() => navigation.navigate('VesselDetail', {vesselId: vessel.id})}>
      <Row gap={12}>
        <VesselAvatar vessel={vessel} />
        <Stack isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {vessel.name}
          </AppText>
          <Caption>{formatVesselIdentity(vessel)}</Caption>
          <Row gap={6} style={styles.activity}>
            <VesselActivity vessel={vessel} />
          </Row>
        </Stack>
        <RatingBadge rating={vessel.ciiRating} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({activity: {minHeight: 24, marginTop: 4}});
