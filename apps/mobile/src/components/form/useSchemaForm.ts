import { toNestErrors } from '@hookform/resolvers';
import { problemOfIssue } from '@laeretid/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useUnsettledPage } from '@/hooks/useKeptPage';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { currentWords } from '@/i18n';
import { ApiFailure, describeFailure, refreshScreen, reportFailure } from '@/services/api';

type Options<Values extends FieldValues, Body, Result> = {
  schema: z.ZodType<Body, Values>;
  /** An untouched form follows these as they change. Include `updatedAt` when editing. */
  defaults: NoInfer<DefaultValues<Values>>;
  save: (body: Body) => Promise<Result>;
  /** Runs once the form counts as saved, so navigate here. */
  onSaved?: (result: Result) => void;
  /** Whether leaving with unsaved text asks first. */
  guarded?: boolean;
};

export type SchemaForm<Values extends FieldValues, Body = unknown> = Pick<
  UseFormReturn<Values, unknown, Body>,
  'control' | 'getValues' | 'setValue' | 'setError' | 'clearErrors' | 'reset' | 'subscribe'
> & {
  submit: () => Promise<void>;
  /** Submits with another action, for a form that has two buttons. */
  submitWith: <Result>(action: (body: Body) => Promise<Result>, then?: (result: Result) => void) => Promise<void>;
  /** After a conflict: takes in the newer record and keeps what was typed. */
  reload: () => Promise<void>;
  /** A field reports how to bring it into focus. Returns the undo. */
  attach: (name: string, focus: () => void) => () => void;
  failure?: { message: string; isConflict: boolean };
  isDirty: boolean;
  isSubmitting: boolean;
};

function problemsIn(issues: readonly z.core.$ZodIssue[]) {
  const messages: Record<string, string> = {};
  for (const issue of issues)
    messages[issue.path.join('.') || 'root'] ??= currentWords().explain(problemOfIssue(issue));
  return messages;
}

/** A form that checks with the endpoint's own schema and shows the server's refusals at their fields. */
export function useSchemaForm<Values extends FieldValues, Body, Result>({
  schema,
  defaults,
  save,
  onSaved,
  guarded = true,
}: Options<Values, Body, Result>): SchemaForm<Values, Body> {
  const fields = useRef(new Map<string, () => void>());
  const busy = useRef(false);
  const unsaved = useRef(false);
  const [failure, setFailure] = useState<SchemaForm<Values>['failure']>();
  const [reloaded, setReloaded] = useState(false);

  const resolver: Resolver<Values, unknown, Body> = (values, _context, options) => {
    const parsed = schema.safeParse(values, { reportInput: true });
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors = Object.entries(problemsIn(parsed.error.issues)).map(([name, message]): [string, FieldError] => [
      name,
      { type: 'schema', message },
    ]);
    return { values: {}, errors: toNestErrors<Values>(Object.fromEntries(errors), options) };
  };

  const { control, getValues, setValue, setError, clearErrors, reset, subscribe, handleSubmit } = useForm<
    Values,
    unknown,
    Body
  >({
    defaultValues: defaults,
    resolver,
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting, dirtyFields } = useFormState({ control });

  useEffect(() => {
    unsaved.current = isDirty;
  }, [isDirty]);
  useLeaveGuard(() => guarded && unsaved.current);
  useUnsettledPage(isDirty || !!failure);

  // Once typing starts the form keeps its `updatedAt`, so someone else's edit is never overwritten unseen.
  const follows = !isDirty || reloaded;
  const signature = JSON.stringify(defaults);
  const followed = useRef(signature);
  const follow = useEffectEvent(() =>
    reset(defaults, { keepDirtyValues: Object.keys(dirtyFields).length > 0, keepErrors: true, keepIsSubmitted: true }),
  );
  useEffect(() => {
    if (!follows || followed.current === signature) return;
    followed.current = signature;
    follow();
  }, [follows, signature]);

  const show = (messages: Record<string, string>) => {
    const homeless = Object.keys(messages).find((name) => !fields.current.has(name));
    if (homeless) setFailure({ message: messages[homeless] ?? '', isConflict: false });
    [...fields.current].find(([name]) => name in messages)?.[1]();
  };

  const showFailure = (error: unknown) => {
    const words = currentWords();
    const known = error instanceof ApiFailure ? error : undefined;
    const refusals = Object.entries(known?.reply?.fieldProblems ?? {}).map(
      ([name, problem]) => [name, words.explain(problem)] as const,
    );
    for (const [name, message] of refusals) setError(name as Path<Values>, { type: 'server', message });
    if (refusals.length > 0) return show(Object.fromEntries(refusals));
    setFailure({ message: describeFailure(error, words), isConflict: known?.kind === 'conflict' });
    if (!known || known.kind === 'server' || known.kind === 'timeout') reportFailure(error);
  };

  const submitWith: SchemaForm<Values, Body>['submitWith'] = async (action, then) => {
    if (busy.current) return;
    busy.current = true;
    setFailure(undefined);
    setReloaded(false);
    const sent = JSON.stringify(getValues());
    const outcome: { settle?: () => void } = {};

    await handleSubmit(
      (body) =>
        action(body).then(
          (result) => {
            outcome.settle = () => {
              // What was typed while the request was under way is still unsaved.
              unsaved.current = JSON.stringify(getValues()) !== sent;
              reset(JSON.parse(sent) as Values, { keepValues: unsaved.current });
              if (unsaved.current) setReloaded(true);
              then?.(result);
            };
          },
          (error: unknown) => showFailure(error),
        ),
      () => show(problemsIn(schema.safeParse(getValues(), { reportInput: true }).error?.issues ?? [])),
    )();
    busy.current = false;
    outcome.settle?.();
  };

  const reload = async () => {
    await refreshScreen();
    setReloaded(true);
    setFailure(undefined);
  };

  const [attach] = useState(() => (name: string, focus: () => void) => {
    fields.current.set(name, focus);
    return () => void fields.current.delete(name);
  });

  return {
    control,
    getValues,
    setValue,
    setError,
    clearErrors,
    reset,
    subscribe,
    attach,
    submit: () => submitWith(save, onSaved),
    submitWith,
    reload,
    failure,
    isDirty,
    isSubmitting,
  };
}
