import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/** A react-hook-form form that validates against the zod `schema` on blur and on submit, and then as the user types. */
export function useValidatedForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues, mode: "onTouched" });
}
