import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useFieldArray} from 'react-hook-form';

import {FuelCard} from './FuelCard';
import {createFuelValues, type ReportFormValues} from './reportFormValues';
import type {NoonReportRecord} from '../../../../core/noonReport/noonReportSchemas';
import {MAX_VESSEL_FUEL_COUNT} from '../../../../core/vessel/vesselSchemas';
import {useFactorTable} from '../../../api/cachedQueries';
import {Button} from '../../../components/Button';
import {OptionSheet} from '../../../components/OptionSheet';
import {useDevice} from '../../../device/DeviceServices';
import {buildFuelOptions, FuelGradeNotice} from '../../vessels/fuelOptions';

/** One card for each fuel. An officer can add a fuel that the vessel does not list, also offline. */
export function FuelCards({
  earlierReports,
}: {
  earlierReports: readonly NoonReportRecord[];
}): ReactElement {
  const {decimalSeparator} = useDevice();
  const {fields: fuels, append} = useFieldArray<ReportFormValues, 'fuels'>({name: 'fuels'});
  const [isChoosingFuel, setIsChoosingFuel] = useState(false);
  const otherFactors = (useFactorTable().data?.factors ?? []).filter(
    factor => !fuels.some(fuel => fuel.fuelType === factor.fuelType),
  );

  return (
    <>
      {fuels.map(({id, fuelType}, fuelIndex) => (
        <FuelCard
          key={id}
          fuelIndex={fuelIndex}
          fuelType={fuelType}
          earlierReports={earlierReports}
        />
      ))}
      {otherFactors.length > 0 && fuels.length < MAX_VESSEL_FUEL_COUNT && (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label="Another fuel"
          onPress={() => setIsChoosingFuel(true)}
        />
      )}
      {isChoosingFuel && (
        <OptionSheet
          title="Another fuel"
          header={<FuelGradeNotice />}
          options={buildFuelOptions(otherFactors)}
          selectedValues={[]}
          onSelect={fuelType =>
            append(createFuelValues([fuelType], undefined, decimalSeparator), {shouldFocus: false})
          }
          onClose={() => setIsChoosingFuel(false)}
        />
      )}
    </>
  );
}
