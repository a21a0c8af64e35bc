import { useState, type ReactElement, type Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import type { TextInput as NativeTextInput, TextInputProps } from "react-native";
import { TextInput, View } from "react-native-css/components";

import { useColors } from "@/hooks/use-colors";
import { joinClassNames } from "@/lib/class-names";

import { Field } from "./field";
import { Icon, type IconName } from "./icon";

interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** A text box without a visible label, for search. Forms use TextField. */
export function Input({
  label,
  icon,
  isInvalid = false,
  onFocus,
  onBlur,
  ...props
}: Readonly<InputProps>): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? "border-chart" : "border-outline";

  return (
    <View
      className={joinClassNames(
        "flex-row items-center gap-2.5 rounded-control border-[1.5px] px-3.5",
        isInvalid ? "border-danger" : validBorder,
        props.readOnly ? "bg-track" : "bg-surface",
      )}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        textAlignVertical={props.multiline ? "top" : "center"}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // No line height: iOS draws single-line input off center when it has one.
        className={joinClassNames(
          "min-w-0 flex-1 py-3 text-[16px] text-foreground outline-0",
          props.multiline ? "min-h-32" : "min-h-12",
        )}
      />
      {props.readOnly && <Icon name="lock-closed" size={16} />}
    </View>
  );
}

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  "value" | "onChangeText" | "isInvalid" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
}

export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  hint,
  ...inputProps
}: Readonly<TextFieldProps<Values, Output>>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={inputProps.label} hint={hint} error={error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
      />
    </Field>
  );
}
