import sharp from 'sharp';

import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import type {VesselInput} from '../../../core/vessel/vesselSchemas.ts';

function formatLine(label: string, value: string): string {
  return `<span foreground="#54677A" size="small">${label}</span>\n<b>${value}</b>\n`;
}

/** Returns a JPEG of the bunker delivery note for the bunkerings of `report`. */
export function drawDeliveryNote(vessel: VesselInput, report: NoonReportRecord): Promise<Buffer> {
  const pangoMarkup = [
    '<span size="x-large"><b>BUNKER DELIVERY NOTE</b></span>',
    'Meridian Marine Fuels (specimen)\n',
    formatLine('Receiving vessel', `${vessel.name}, IMO ${vessel.imoNumber}`),
    formatLine('Date of delivery', report.reportTime.slice(0, 10)),
    ...report.bunkerings.map(({fuelType, tonnes}) =>
      formatLine('Product and quantity', `${fuelType.replace('_', '/')}, ${tonnes.toFixed(3)} t`),
    ),
    formatLine('Sample seal', report.id.slice(0, 8).toUpperCase()),
    '\nSupplier ____________   Chief engineer ____________',
  ].join('\n');
  return sharp({create: {width: 620, height: 520, channels: 3, background: '#F7F3E8'}})
    .composite([
      {input: {text: {text: pangoMarkup, dpi: 115, width: 540, rgba: true}}, top: 56, left: 40},
    ])
    .jpeg()
    .toBuffer();
}
