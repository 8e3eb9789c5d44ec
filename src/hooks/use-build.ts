import type { PlanRequest } from '@kfan/core';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { plannerApi } from '@/services';
import { setDraft } from '@/store/use-drafts';

type Build = { start: (request: PlanRequest) => void; pending: boolean; error: Error | null };

/** Asks for a course and opens it, unless the fan has moved to another screen by then. */
export function useBuild(): Build {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useMutation({ mutationFn: (request: PlanRequest) => plannerApi.plan(request) });
  return {
    start: (request) =>
      mutate(request, {
        onSuccess(course) {
          if (!navigation.isFocused()) return;
          setDraft(course);
          router.push(`/course/${course.id}`);
        },
      }),
    pending: isPending,
    error,
  };
}
