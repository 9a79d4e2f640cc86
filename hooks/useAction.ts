import { useMutation } from '@tanstack/react-query';

import { Failure, isUnexpected } from '@/domain/failure';
import { useServices } from '@/hooks/useServices';

/** Something the user asks for that takes a moment and can fail. */
export interface Action<Input = void, Result = void> {
  run(input: Input, onDone?: (result: Result) => void): void;
  isBusy: boolean;
  failure: Failure | undefined;
  reset(): void;
}

export function useAction<Input = void, Result = void>(
  perform: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  const { reportError } = useServices();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: (thrown) => isUnexpected(thrown) && reportError(thrown),
  });

  return {
    run: (input, onDone) => mutate(input, { onSuccess: (result) => onDone?.(result) }),
    isBusy: isPending,
    failure: error ? Failure.from(error) : undefined,
    reset,
  };
}
