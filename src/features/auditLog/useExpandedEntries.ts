import {useState} from 'react';

export interface ExpansionProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** Keeps the state outside the rows, because a virtualized list reuses a row for another entry. */
export function useExpandedEntries(): (entryId: string) => ExpansionProps {
  const [expandedById, setExpandedById] = useState<Partial<Record<string, boolean>>>({});
  return entryId => ({
    isExpanded: expandedById[entryId] ?? false,
    onToggle: () => setExpandedById(current => ({...current, [entryId]: !current[entryId]})),
  });
}
