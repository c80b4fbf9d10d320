import { useMemo } from 'react';
import { usePrescriptions } from '@api/services/prescriptions';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { runningCourses } from '#rules/prescribing/courses.js';
import { MINUTE } from '#rules/time.js';

/** A patient's running courses from every prescriber, and the query that they come from. */
export function useCourses(patientId) {
  const { zone } = useFormats();
  const now = useNow(MINUTE);
  const query = usePrescriptions(patientId);
  const courses = useMemo(() => runningCourses(query.data ?? [], now, zone), [query.data, now, zone]);
  return { query, courses };
}
