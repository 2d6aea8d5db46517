import type {CiiRows} from './ciiRows';
import {api} from '../../../api/api';
import {useUpdateCiiReferenceMutation} from '../../../api/generated';
import type {SaveResult} from '../../syncStatus/useFormCompletion';

interface TableEdit {
  /** Returns the values that the edit overwrites. */
  selectAffectedValues: (rows: CiiRows) => unknown;
  applyEdit: (rows: CiiRows) => CiiRows;
}

/**
 * The server stores the table as a whole, so the returned function applies its edit to the latest
 * version. It fails with `version_conflict` if the affected values differ from `displayedRows`.
 */
export function useCiiTableEdit(displayedRows: CiiRows): (edit: TableEdit) => Promise<SaveResult> {
  const [fetchTable] = api.useLazyGetCiiReferenceQuery();
  const [updateTable] = useUpdateCiiReferenceMutation();

  return async function saveEdit({selectAffectedValues, applyEdit}): Promise<SaveResult> {
    const {data: latestTable, error = {}, isSuccess} = await fetchTable({});
    if (!isSuccess) {
      return {error};
    }
    const latestValues = JSON.stringify(selectAffectedValues(latestTable.rows));
    if (latestValues !== JSON.stringify(selectAffectedValues(displayedRows))) {
      return {error: {code: 'version_conflict'}};
    }
    const ciiReferenceInput = {
      rows: [...applyEdit(latestTable.rows)],
      baseVersion: latestTable.version,
    };
    return updateTable({ciiReferenceInput});
  };
}
