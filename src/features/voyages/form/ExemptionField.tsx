import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useFormContext} from 'react-hook-form';

import type {VoyageFormValues} from './voyageFormValues';
import {ETS_EXEMPTIONS} from '../../../../core/voyage/voyageSchemas';
import {TextButton} from '../../../components/Button';
import {buildOptions} from '../../../components/OptionSheet';
import {SelectField} from '../../../components/form/SelectField';
import {ETS_EXEMPTION_LABELS} from '../../../utils/labels';

const EXEMPTION_OPTIONS = [
  {value: null, label: 'None'},
  ...buildOptions(ETS_EXEMPTIONS, ETS_EXEMPTION_LABELS),
];

/** Few voyages are exempt, so the field appears on request. */
export function ExemptionField(): ReactElement {
  const {getValues} = useFormContext<VoyageFormValues>();
  const [isOpen, setIsOpen] = useState(getValues('etsExemption') !== null);
  return isOpen ? (
    <SelectField
      name="etsExemption"
      label="EU ETS exemption"
      hint="An exempt voyage and the port stays at both its ends count at 0 %."
      options={EXEMPTION_OPTIONS}
    />
  ) : (
    <TextButton icon={Plus} label="EU ETS exemption" onPress={() => setIsOpen(true)} />
  );
}
