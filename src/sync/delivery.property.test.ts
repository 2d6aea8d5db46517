import fc from 'fast-check';

import {startEdit} from './localRecords';
import {addHours} from '../../core/common/time';
import {noonReportRecordSchema} from '../../core/noonReport/noonReportSchemas';
import {voyageInputSchema, type VoyageRecord} from '../../core/voyage/voyageSchemas';
import {flushPromises} from '../../dev/testing/FakeNetwork';
import {
  faultStepArbitrary,
  indexArbitrary,
  isSaved,
  selectItem,
  SyncSimulation,
} from '../../dev/testing/SyncSimulation';
import {getNoonTime} from '../../dev/testing/TestFleet';
import type {NoonReportRecord} from '../api/generated';

// Few distinct values, so that an edit often restores an earlier one.
const userStepArbitrary = fc.oneof(
  {weight: 3, arbitrary: fc.record({type: fc.constant('fileReport'), photoCount: fc.nat(2)})},
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('editReport'),
      index: indexArbitrary,
      distanceNm: fc.constantFrom(300, 310, 320),
      photoChange: fc.constantFrom('none', 'add', 'remove'),
    }),
  },
  fc.record({type: fc.constant('startNextVoyage')}),
  fc.record({type: fc.constant('editVoyage'), index: indexArbitrary}),
);

/** An officer, with the model: the last version of each record for which the app said "Saved". */
class Officer extends SyncSimulation {
  readonly savedReports = new Map<string, NoonReportRecord>();
  readonly savedVoyages = new Map([[this.fleet.voyage.id, this.fleet.voyage]]);
  readonly saveCounts = new Map([[this.fleet.voyage.id, 1]]);
  private currentVoyageId = this.fleet.voyage.id;
  private day = 1;

  async fileReport(photoCount: number) {
    this.day += 1;
    const photoIds = Array.from({length: photoCount}, () => this.phone.device.photos.createPhoto());
    const report = this.fleet.buildReport(this.day, {photoIds, voyageId: this.currentVoyageId});
    await this.trackSave(this.savedReports, report, this.phone.queue.saveReport(report, null));
  }

  async editReport(index: number, distanceNm: number, photoChange: string) {
    const report = selectItem([...this.savedReports.values()], index);
    if (report) {
      const photoIds = report.photoIds
        .slice(photoChange === 'remove' ? 1 : 0)
        .concat(photoChange === 'add' ? this.phone.device.photos.createPhoto() : []);
      const save = this.phone.editReport(report.id, {distanceNm, photoIds});
      await this.trackSave(this.savedReports, {...report, distanceNm, photoIds}, save);
    }
  }

  async startNextVoyage() {
    this.day += 1;
    const arrivalTime = getNoonTime(this.day);
    if (await this.saveVoyageChanges(this.currentVoyageId, {arrivalTime})) {
      const voyage = this.fleet.buildVoyage({departureTime: addHours(arrivalTime, 6)});
      const save = this.phone.queue.saveVoyage(voyage, null);
      if (await this.trackSave(this.savedVoyages, voyage, save)) {
        this.currentVoyageId = voyage.id;
      }
    }
  }

  async editVoyage(index: number) {
    const {id, isArrivalPortOfCall} = selectItem([...this.savedVoyages.values()], index)!;
    await this.saveVoyageChanges(id, {isArrivalPortOfCall: !isArrivalPortOfCall});
  }

  private saveVoyageChanges(id: string, changes: Partial<VoyageRecord>) {
    const local = this.phone.listLocalVoyages().find(({record}) => record.id === id)!;
    const {record, base} = startEdit<VoyageRecord>(local);
    const save = this.phone.queue.saveVoyage({...record, ...changes}, base);
    return this.trackSave(this.savedVoyages, {...this.savedVoyages.get(id)!, ...changes}, save);
  }

  private async trackSave<Record extends {id: string}>(
    savedRecords: Map<string, Record>,
    record: Record,
    save: Promise<void>,
  ) {
    if (!(await isSaved(save))) {
      return false;
    }
    savedRecords.set(record.id, record);
    this.saveCounts.set(record.id, (this.saveCounts.get(record.id) ?? 0) + 1);
    return true;
  }
}

const stepArbitrary = fc.oneof(userStepArbitrary, {weight: 3, arbitrary: faultStepArbitrary});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyStep(officer: Officer, step: Step) {
  switch (step.type) {
    case 'fileReport':
      return officer.fileReport(step.photoCount);
    case 'editReport':
      return officer.editReport(step.index, step.distanceNm, step.photoChange);
    case 'startNextVoyage':
      return officer.startNextVoyage();
    case 'editVoyage':
      return officer.editVoyage(step.index);
    default:
      return officer.applyFault(step);
  }
}

function parseRows(rowsById: Map<string, unknown>, schema: {parse: (row: unknown) => unknown}) {
  return new Map([...rowsById].map(([id, row]) => [id, schema.parse(row)]));
}

jest.useFakeTimers({now: new Date('2026-12-01T00:00:00Z')});

it('stores every saved report, voyage and photo exactly once under any faults', async () => {
  const scheduleArbitrary = fc.array(stepArbitrary, {maxLength: 60, size: 'max'});
  const property = fc.asyncProperty(scheduleArbitrary, async steps => {
    const officer = new Officer();
    for (const step of steps) {
      await applyStep(officer, step);
      await flushPromises();
    }
    await officer.endFaults();

    const {reports, voyages, photoIds} = officer.fleet.company;
    const missingPhotoIds = [...reports.values()]
      .flatMap(report => report.photoIds)
      .filter(id => !photoIds.has(id));
    const rowsWithRepeatedWrites = [...reports.values(), ...voyages.values()].filter(
      ({id, version}) => version > officer.saveCounts.get(id)!,
    );
    expect(officer.phone.queue.items).toEqual([]);
    expect(officer.phone.device.storage.entries.size).toBe(0);
    expect(parseRows(reports, noonReportRecordSchema)).toEqual(officer.savedReports);
    expect(parseRows(voyages, voyageInputSchema)).toEqual(officer.savedVoyages);
    expect(missingPhotoIds).toEqual([]);
    expect(rowsWithRepeatedWrites).toEqual([]);
    expect(officer.phone.onSessionExpire).not.toHaveBeenCalled();
  });

  await fc.assert(property, {seed: 4, numRuns: 1000});
}, 300_000);
