import { useLayoutEffect } from 'react';
import { useAppStore } from '../../hooks/useAppContext';
import type { Skill } from '../../types/skill';

/** Every skill, read from storage before the first paint. */
export function useSkills(): Skill[] {
  const loadSkills = useAppStore('skills', state => state.loadSkills);
  useLayoutEffect(() => {
    loadSkills();
  }, [loadSkills]);
  return useAppStore('skills', state => state.skills);
}
