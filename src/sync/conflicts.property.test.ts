import fc from 'fast-check';

import type {EditStart} from './localRecords';
import {flushPromises} from '../../dev/testing/FakeNetwork';
import {
  type FaultStep,
  faultStepArbitrary,
  isSaved,
  SyncSimulation,
} from '../../dev/testing/SyncSimulation';
import type {NoonReportRecord} from '../api/generated';

type EditStep = {type: 'openForm' | 'saveForm' | 'editAsAdmin'; field: EditedField};
type EditedField = 'distanceNm' | 'cargoTonnes' | 'shorePowerKwh';

/** An officer and an admin who edit one report. Each edit writes a value of its own. */
class SharedReport extends SyncSimulation {
  readonly report = this.fleet.buildReport(2);
  readonly officerChanges: Partial<NoonReportRecord> = {};
  readonly adminChanges: Partial<NoonReportRecord> = {};
  private form: EditStart<NoonReportRecord> | null = null;
  private nextValue = 0;

  constructor(private readonly canReviewConflicts: boolean) {
    super();
  }

  async runSchedule(steps: (EditStep | FaultStep)[]) {
    await this.phone.queue.saveReport(this.report, null);
    for (const step of steps) {
      await ('field' in step ? this.applyEdit(step) : this.applyFault(step));
      await flushPromises();
    }
    await this.endFaults();
  }

  private async applyEdit({type, field}: EditStep) {
    const {id} = this.report;
    this.nextValue += 1;
    const changes = {[field]: this.nextValue};
    if (type === 'openForm') {
      this.form = this.phone.openReportForm(id);
    } else if (type === 'saveForm') {
      await this.saveForm(this.form ?? this.phone.openReportForm(id), field);
      this.form = null;
    } else if (this.fleet.company.reports.has(id)) {
      this.fleet.updateReportAsAdmin(id, changes);
      Object.assign(this.adminChanges, changes);
    }
  }

  private async saveForm(form: EditStart<NoonReportRecord>, field: EditedField) {
    const changes = {[field]: this.nextValue};
    const canSave = this.canReviewConflicts || !form.conflictingChanges;
    if (canSave && (await isSaved(this.phone.saveReportForm(form, changes)))) {
      Object.assign(this.officerChanges, changes);
      if (form.record[field] === this.adminChanges[field]) {
        // The form showed the admin's value, so the officer replaced it knowingly.
        delete this.adminChanges[field];
      }
    }
  }
}

function createScheduleArbitrary(officerFields: EditedField[], adminFields: EditedField[]) {
  const officerStep = fc.record({
    type: fc.constantFrom('openForm', 'saveForm'),
    field: fc.constantFrom(...officerFields),
  });
  const step = fc.oneof(
    {weight: 6, arbitrary: faultStepArbitrary},
    {weight: 3, arbitrary: officerStep},
    fc.record({type: fc.constant('editAsAdmin'), field: fc.constantFrom(...adminFields)}),
  );
  return fc.array(step, {maxLength: 40, size: 'max'});
}

jest.useFakeTimers({now: new Date('2026-12-01T00:00:00Z')});
jest.setTimeout(300_000);

it('never overwrites another person’s edit that the user has not seen', async () => {
  const fields: EditedField[] = ['distanceNm', 'cargoTonnes'];
  const property = fc.asyncProperty(createScheduleArbitrary(fields, fields), async steps => {
    const simulation = new SharedReport(false);

    await simulation.runSchedule(steps);

    expect(simulation.fleet.listReports()).toMatchObject([simulation.adminChanges]);
  });

  await fc.assert(property, {seed: 4, numRuns: 500});
});

it('keeps both people’s edits of different fields after a review', async () => {
  const schedule = createScheduleArbitrary(['distanceNm', 'cargoTonnes'], ['shorePowerKwh']);
  const property = fc.asyncProperty(schedule, async steps => {
    const simulation = new SharedReport(true);
    const {fleet, phone, report, adminChanges, officerChanges} = simulation;

    await simulation.runSchedule(steps);
    phone.refreshCache();
    await phone.editReport(report.id);
    await flushPromises();

    expect(phone.queue.items).toEqual([]);
    expect(fleet.listReports()).toMatchObject([{...officerChanges, ...adminChanges}]);
  });

  await fc.assert(property, {seed: 4, numRuns: 500});
});
