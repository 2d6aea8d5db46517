import {useDevice} from '../../device/DeviceServices';
import {closeScreen, type PortReportOffer, useRootNavigation} from '../../utils/routes';
import {formatDateTime} from '../../utils/timeFormat';

const OFFER_TITLES = {
  arrival: 'File the arrival report?',
  departure: 'File the report for the end of the port stay?',
};

/**
 * Returns a function that leaves the current form. It offers each report in turn, and opens the first
 * that the user accepts. That report's form makes the remaining offers.
 */
export function usePortReportOffers(
  vesselId: string,
): (offers: PortReportOffer[]) => Promise<void> {
  const navigation = useRootNavigation();
  const {requestConfirmation} = useDevice();

  return async function leaveForm(offers): Promise<void> {
    for (const [index, {kind, reportTime}] of offers.entries()) {
      const isAccepted = await requestConfirmation({
        title: OFFER_TITLES[kind],
        message: `A report at ${formatDateTime(reportTime)} keeps sea fuel and port fuel apart.`,
        confirmLabel: 'File report',
        cancelLabel: 'Not now',
      });
      if (isAccepted) {
        navigation.replace('NoonReportForm', {
          vesselId,
          reportTime,
          offers: offers.slice(index + 1),
        });
        return;
      }
    }
    closeScreen(navigation);
  };
}
