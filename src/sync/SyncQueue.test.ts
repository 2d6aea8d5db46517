import {SyncQueue} from './SyncQueue';
import {buildReport, buildVoyage, VESSEL_ID} from '../../core/testing/builders';
import {FakeDevice} from '../../dev/testing/FakeDevice';

let device: FakeDevice;
let queue: SyncQueue;

async function openQueue(userId = 'user-1') {
  const openedQueue = new SyncQueue(device, userId);
  await openedQueue.loadItems();
  return openedQueue;
}

beforeEach(async () => {
  device = new FakeDevice();
  queue = await openQueue();
});

describe('storage', () => {
  it('stores each item under its own key before the save resolves', async () => {
    const photoId = device.photos.createPhoto();
    const report = buildReport({photoIds: [photoId]});

    await queue.saveReport(report, null);

    expect([...device.storage.entries.keys()]).toEqual([
      `queue/user-1/${photoId}`,
      `queue/user-1/${report.id}`,
    ]);
  });

  it('keeps the order of the items across a restart', async () => {
    await queue.saveReport(buildReport(), null);
    await queue.saveVoyage(buildVoyage(), null);

    expect((await openQueue()).items).toMatchObject([{kind: 'noonReport'}, {kind: 'voyage'}]);
  });

  it('loads none of another user’s items', async () => {
    await queue.saveReport(buildReport(), null);

    expect((await openQueue('user-2')).items).toEqual([]);
  });

  it('rejects and adds no item when the storage is full', async () => {
    device.storage.isFull = true;

    await expect(queue.saveReport(buildReport(), null)).rejects.toThrow('storage is full');
    expect(queue.items).toEqual([]);
  });

  it('notifies its listeners of the items that a rejected save has written', async () => {
    const listener = jest.fn();
    queue.subscribe(listener);
    device.storage.remainingWriteCount = 1;
    const report = buildReport({photoIds: [device.photos.createPhoto()]});

    await expect(queue.saveReport(report, null)).rejects.toThrow();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('resolves for a stored report even if its removed photo cannot be dequeued', async () => {
    const report = buildReport({photoIds: [device.photos.createPhoto()]});
    await queue.saveReport(report, null);
    device.storage.remainingWriteCount = 1;

    await expect(queue.saveReport({...report, photoIds: []}, null)).resolves.toBeUndefined();
  });

  it.each(['{"formatVersion":1,"val', '{"formatVersion":2,"value":{}}'])(
    'counts the entry %s as unreadable and leaves it in storage',
    async json => {
      device.storage.entries.set('queue/user-1/unreadable', json);

      expect((await openQueue()).unreadableItemCount).toBe(1);
      expect(device.storage.entries.get('queue/user-1/unreadable')).toBe(json);
    },
  );

  it('rejects a change after closeQueue', async () => {
    queue.closeQueue();

    await expect(queue.saveReport(buildReport(), null)).rejects.toThrow('is closed');
  });
});

describe('photos', () => {
  it('deletes the photos of a discarded new report', async () => {
    const report = buildReport({photoIds: [device.photos.createPhoto()]});
    await queue.saveReport(report, null);

    await queue.discardItem(report.id);

    expect(queue.items).toEqual([]);
    expect(device.photos.files.size).toBe(0);
  });

  it('keeps a photo that the server’s version declares when an edit is discarded', async () => {
    const photoId = device.photos.createPhoto();
    const record = buildReport({photoIds: [photoId]});
    await queue.saveReport({...record, distanceNm: 310}, {version: 1, record});

    await queue.discardItem(record.id);

    expect(queue.items).toMatchObject([{id: photoId}]);
  });

  it('replaces a vessel’s unsent photo', async () => {
    await queue.saveVesselPhoto(VESSEL_ID, device.photos.createPhoto());
    const photoId = device.photos.createPhoto();

    await queue.saveVesselPhoto(VESSEL_ID, photoId);

    expect(queue.items).toMatchObject([{id: photoId}]);
  });
});
