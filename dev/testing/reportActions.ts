import {fillFields, pressButton} from './renderApp';

export function openVessel(): Promise<void> {
  return pressButton(/Northern Tern/);
}

/** Opens the form from Fleet, and types the values of a day at sea. */
export async function fillReportForm(textsByLabel: Record<string, string> = {}): Promise<void> {
  await openVessel();
  await pressButton('Add noon report');
  await fillFields({
    'Latitude degrees': '48',
    'Longitude degrees': '5',
    Distance: '288',
    'Hours steamed': '24',
    Cargo: '50000',
    'HFO main engine': '20',
    'MDO/MGO auxiliary': '2',
    ...textsByLabel,
  });
}

/** Starts on Fleet and ends on Vessel Detail. */
export async function fileReport(): Promise<void> {
  await fillReportForm();
  await pressButton('Save report');
}
