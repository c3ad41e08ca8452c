import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef, useState } from "react";
import { type DefaultValues, type FieldValues, type Path, useForm } from "react-hook-form";
import type * as z from "zod/mini";

import type { Failure, FailureCode } from "@/data/failure";
import { goBack } from "@/features/shell/go-back";
import { useAppDispatch } from "@/store/hooks";
import { formClosed, formOpened } from "@/store/open-forms";

import { failureText } from "./failure-text";
import { useWrite } from "./use-write";

interface Options<Typed extends FieldValues, Values, Result> {
  defaults: Typed;
  /** Gets what is typed now, since one field's rule can depend on another. */
  schema: (typed: Typed) => z.ZodMiniType<Values, NoInfer<Typed>>;
  /** A question between Save and the write, which may amend the values. Null goes back to the form. */
  askFirst?: (values: NoInfer<Values>) => Promise<NoInfer<Values> | null>;
  save: (values: Values) => Promise<Result>;
  /** By default, closes the form. */
  onSaved?: (result: Result, values: Values) => void;
  /** The field beside which a refusal belongs. Others show above the buttons. */
  fieldFor?: Partial<Record<FailureCode, Path<Typed>>>;
}

/** A form that saves to the server, and keeps what was typed when that fails. */
export function useEditor<Typed extends FieldValues, Values, Result>(
  options: Options<Typed, Values, Result>,
) {
  const { defaults, schema, askFirst, save, onSaved = goBack, fieldFor } = options;
  const form = useForm<Typed, unknown, Values>({
    defaultValues: defaults as DefaultValues<Typed>,
    resolver: (typed, context, settings) => zodResolver(schema(typed))(typed, context, settings),
  });
  const [failure, setFailure] = useState<Failure | null>(null);
  const finished = useRef(false);

  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(formOpened());
    return () => void dispatch(formClosed());
  }, [dispatch]);

  const { run, busy } = useWrite((refusal) => {
    const field = fieldFor?.[refusal.code];
    if (field) form.setError(field, { message: failureText(refusal) }, { shouldFocus: true });
    else setFailure(refusal);
  });

  /** A write that ends the form, such as its delete. Leaving afterwards asks no question. */
  function finishWith<Outcome>(
    request: () => Promise<Outcome>,
    onDone: (outcome: Outcome) => void = goBack,
  ) {
    setFailure(null);
    return run(request, (outcome) => {
      finished.current = true;
      onDone(outcome);
    });
  }

  const submit = () =>
    form.handleSubmit(async (valid) => {
      const values = askFirst ? await askFirst(valid) : valid;
      if (values === null) return;
      await finishWith(
        () => save(values),
        (result) => onSaved(result, values),
      );
    })();

  return {
    form,
    control: form.control,
    submit,
    finishWith,
    busy,
    failure,
    isFinished: () => finished.current,
  };
}

export type Editor<Typed extends FieldValues, Values> = ReturnType<
  typeof useEditor<Typed, Values, unknown>
>;
