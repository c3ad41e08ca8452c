import { CURRENCY_CODES, type CurrencyCode, type Day } from "@leeway/core";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from "react-hook-form";
import { Platform } from "react-native";

import { currencySymbol } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { DateInput } from "@/platform/date-input";
import { Field, type FieldProps, Input, type InputProps } from "@/ui/field";
import { Segmented } from "@/ui/segmented";
import { Select, type SelectProps } from "@/ui/select";

interface Bound<Typed extends FieldValues, Values, Value> extends FieldProps {
  control: Control<Typed, unknown, Values>;
  name: FieldPathByValue<Typed, Value>;
  /** Called after the user changes it, for fields that follow this one. */
  onEdit?: (value: Value) => void;
}

type TextFieldProps<Typed extends FieldValues, Values> = Bound<Typed, Values, string> & InputProps;

export function TextField<Typed extends FieldValues, Values>(props: TextFieldProps<Typed, Values>) {
  const { control, name, label, hint, grow, onEdit, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} grow={grow} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={value}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onEdit?.(text);
        }}
        {...input}
      />
    </Field>
  );
}

/** The decimal keypad has no minus sign. */
const keypad = (signed?: boolean): InputProps => ({
  autoComplete: "off",
  autoCorrect: false,
  selectTextOnFocus: true,
  keyboardType: signed
    ? Platform.select({ ios: "numbers-and-punctuation", android: "numeric" })
    : "decimal-pad",
});

export function AmountField<Typed extends FieldValues, Values>({
  currency,
  signed,
  ...props
}: TextFieldProps<Typed, Values> & { currency: CurrencyCode; signed?: boolean }) {
  return (
    <TextField {...keypad(signed)} prefix={currencySymbol(currency)} placeholder="0" {...props} />
  );
}

export function DaysField<Typed extends FieldValues, Values>({
  signed,
  ...props
}: TextFieldProps<Typed, Values> & { signed?: boolean }) {
  return <TextField {...keypad(signed)} suffix={t("forms.daysUnit")} placeholder="0" {...props} />;
}

export function DateField<Typed extends FieldValues, Values>({
  control,
  name,
  onEdit,
  ...frame
}: Bound<Typed, Values, Day>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <DateInput
        label={frame.label}
        invalid={fieldState.invalid}
        value={field.value}
        onChange={(day) => {
          field.onChange(day);
          onEdit?.(day);
        }}
      />
    </Field>
  );
}

interface ChoiceFieldProps<
  Typed extends FieldValues,
  Values,
  Name extends Path<Typed>,
> extends FieldProps {
  control: Control<Typed, unknown, Values>;
  name: Name;
  options: SelectProps<PathValue<Typed, Name>>["options"];
  /** Shows two or three options side by side, in place of a list. */
  segmented?: boolean;
  onEdit?: (value: PathValue<Typed, Name>) => void;
}

export function ChoiceField<Typed extends FieldValues, Values, Name extends Path<Typed>>(
  props: ChoiceFieldProps<Typed, Values, Name>,
) {
  const { control, name, options, segmented, onEdit, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  const Chooser = segmented ? Segmented : Select;
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Chooser
        label={frame.label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onEdit?.(value);
        }}
      />
    </Field>
  );
}

export const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: code,
  detail: t(`currencies.${code}`),
}));
