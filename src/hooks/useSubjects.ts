import { useState } from 'react';
import type { Subject, SubjectId } from '../modules/content/types';
import { useAppSelector } from '../store/hooks';
import { selectSubjectIds } from '../store/selectors';
import { useEnvironment } from './useEnvironment';

interface Subjects {
  ownSubjects: Subject[];
  otherSubjects: Subject[];
  /** The student's own first. */
  allSubjects: Subject[];
}

export function useSubjects(): Subjects {
  const { subjects } = useEnvironment().catalog.pack;
  const subjectIds = useAppSelector(selectSubjectIds);
  const ownSubjects = subjects.filter(subject => subjectIds.includes(subject.id));
  const otherSubjects = subjects.filter(subject => !subjectIds.includes(subject.id));
  return { ownSubjects, otherSubjects, allSubjects: [...ownSubjects, ...otherSubjects] };
}

/** A selection among `subjects` (never empty) that falls back to the first of them. */
export function useSubjectSelection(
  subjects: Subject[],
): [Subject, (subjectId: SubjectId) => void] {
  const [subjectId, setSubjectId] = useState<SubjectId>();
  return [
    subjects.find(subject => subject.id === subjectId) ?? (subjects[0] as Subject),
    setSubjectId,
  ];
}
