import { rerollRequestFor, type Course, type PlanRequest } from '@kfan/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { plannerApi } from '@/services';
import { updateCourse } from './use-course';

export type Replan = {
  reroll: () => void;
  startAt: (startTime: string) => void;
  retry: () => void;
  /** Drops the answer that is on its way. */
  cancel: () => void;
  pending: boolean;
  error: Error | null;
};

/** The new day under the old id, which its stamps refer to. A source that has since failed costs nothing we had. */
function carryOver(old: Course, fresh: Course): Course {
  const { busStatus, buses, busesBack, busDate, viaHub } = fresh.busStatus === 'unavailable' ? old : fresh;
  return {
    ...fresh,
    id: old.id,
    forecast: fresh.forecast ?? old.forecast,
    busStatus,
    buses,
    busesBack,
    busDate,
    viaHub,
  };
}

/** Rebuilds a course in place. Until the answer to the latest request arrives, the course stays as it is. */
export function useReplan(course: Course): Replan {
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (request: PlanRequest) => plannerApi.plan(request),
  });
  const lastSeed = useRef(0);
  // react-query runs a call's own callback only if no later call has been made.
  const send = (request: PlanRequest): void =>
    mutate(request, { onSuccess: (fresh) => updateCourse(carryOver(course, fresh)) });

  return {
    reroll() {
      lastSeed.current = Math.max(lastSeed.current, course.seed) + 1;
      send(rerollRequestFor(course, lastSeed.current));
    },
    startAt: (startTime) => send({ ...rerollRequestFor(course, course.seed), avoid: [], startTime }),
    retry: () => variables && send(variables),
    cancel: reset,
    pending: isPending,
    error,
  };
}
