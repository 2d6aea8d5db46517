import {screen} from '@testing-library/react-native';

import {TestFleet} from '../../dev/testing/TestFleet';
import {fillFields, openTab, pressButton, renderApp} from '../../dev/testing/renderApp';
import {openVessel} from '../../dev/testing/reportActions';

const WRITE_ACTION_PATTERN = /^(Add|Edit|Delete|New|Close) /;

let fleet: TestFleet;

beforeEach(() => {
  fleet = new TestFleet();
  fleet.createReport(2);
});

describe('an admin', () => {
  beforeEach(() => renderApp(fleet, fleet.admin));

  it('sees each vessel with its IMO number', () => {
    expect(screen.getByRole('button', {name: /Northern Tern/})).toHaveTextContent(/9074729/);
  });

  it('cannot save a vessel with an invalid check digit', async () => {
    await pressButton('Add vessel');
    await fillFields({'IMO number': '9074728'});
    await pressButton('Save vessel');

    expect(screen.getByText(/Invalid check digit/)).toBeOnTheScreen();
    expect(fleet.company.vessels.size).toBe(1);
  });

  it('cannot save a vessel without a name', async () => {
    await openVessel();
    await pressButton('Edit vessel');
    await fillFields({'Vessel name': ' '});
    await pressButton('Save vessel');

    expect(screen.getByText('Required')).toBeOnTheScreen();
  });

  it('sees a vessel’s new name after saving it', async () => {
    await openVessel();
    await pressButton('Edit vessel');
    await fillFields({'Vessel name': 'Southern Tern'});
    await pressButton('Save vessel');

    expect(screen.getByRole('heading', {name: 'Southern Tern'})).toBeOnTheScreen();
  });

  it('sees the company’s settings', async () => {
    await openTab('Settings');

    expect(screen.getByRole('button', {name: /Period lock/})).toBeOnTheScreen();
  });
});

describe('a viewer', () => {
  beforeEach(() => renderApp(fleet, fleet.createMember('viewer')));

  it('has no write action on a vessel', async () => {
    await openVessel();

    expect(screen.queryAllByRole('button', {name: WRITE_ACTION_PATTERN})).toHaveLength(0);
  });

  it('has no write action on a report', async () => {
    await openVessel();
    await pressButton(/At sea · /);

    expect(screen.queryAllByRole('button', {name: WRITE_ACTION_PATTERN})).toHaveLength(0);
  });

  it('sees the year’s CO₂ on the Compliance tab', async () => {
    await openVessel();
    await openTab('Compliance');

    expect(screen.getAllByText(/^62\.28/)).not.toHaveLength(0);
  });

  it('sees the fleet’s CO₂ in the fleet report', async () => {
    await openTab('Fleet report');

    expect(screen.getAllByText(/^62/)).not.toHaveLength(0);
  });
});

it('shows an officer no fleet report', async () => {
  await renderApp(fleet, fleet.officer);

  expect(screen.queryByRole('tab', {name: 'Fleet report'})).toBeNull();
});
