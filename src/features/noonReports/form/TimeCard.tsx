import {type ReactElement, useState} from 'react';
import {useFormContext} from 'react-hook-form';

import {LiveFindings} from './LiveFindings';
import {getDefaultReportTime} from './defaultReportTime';
import type {ReportFormValues} from './reportFormValues';
import type {ReportContext} from './useReportContext';
import {Card} from '../../../components/Card';
import {OptionSheet} from '../../../components/OptionSheet';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {PickerBox} from '../../../components/form/PickerBox';
import {formatRoute} from '../../../utils/labels';
import {formatDateTime, getCurrentMinute} from '../../../utils/timeFormat';

interface TimeCardProps {
  context: ReportContext;
  lockedYears: readonly number[];
}

/** The time decides the voyage, so choosing another voyage moves the time into it. */
export function TimeCard({context, lockedYears}: TimeCardProps): ReactElement {
  const {voyage, voyages, reportTimes, previousReport} = context;
  const {setValue} = useFormContext<ReportFormValues>();
  const [isChoosingVoyage, setIsChoosingVoyage] = useState(false);

  function moveToVoyage(voyageId: string): void {
    const chosenVoyage = voyages.find(({id}) => id === voyageId);
    if (chosenVoyage && voyageId !== voyage?.id) {
      const timeContext = {voyages, reportTimes, lockedYears, currentMinute: getCurrentMinute()};
      setValue('reportTime', getDefaultReportTime(chosenVoyage, timeContext), {
        shouldValidate: true,
      });
    }
  }

  return (
    <Card>
      <DateTimeField
        name="reportTime"
        label="Report time"
        hint={previousReport && `Previous report: ${formatDateTime(previousReport.reportTime)}`}
      />
      <FieldFrame label="Voyage">
        <PickerBox
          label="Voyage"
          text={voyage && formatRoute(voyage)}
          placeholder="No voyage had departed at this time"
          hasError={false}
          onPress={() => setIsChoosingVoyage(true)}
        />
      </FieldFrame>
      <LiveFindings section="time" surroundings={context} />
      {isChoosingVoyage && (
        <OptionSheet
          title="Voyage"
          options={voyages.map(option => ({
            value: option.id,
            label: formatRoute(option),
            description: `Departed ${formatDateTime(option.departureTime)}`,
          }))}
          selectedValues={voyage ? [voyage.id] : []}
          onSelect={moveToVoyage}
          onClose={() => setIsChoosingVoyage(false)}
        />
      )}
    </Card>
  );
}
