import type {LucideIcon} from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';

import type {ReportStatus} from '../../../core/noonReport/noonReportSchemas';

export const REPORT_STATUS_ICONS: Record<ReportStatus, LucideIcon> = {
  at_sea: Navigation,
  at_berth: MapPin,
  at_anchor: Anchor,
};
