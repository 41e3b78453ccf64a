declare const hidden: unique symbol;

/** Text that has been through the anonymiser. Lint refuses a cast to it anywhere else. */
export type HiddenText = string & { readonly [hidden]: true };

/** `Request` with all free text hidden. Enums, days and numbers stay as they are. */
export type Hidden<Request> = string extends Request
  ? HiddenText | Exclude<Request, string>
  : Request extends string | number | boolean | null | undefined
    ? Request
    : { [Key in keyof Request]: Hidden<Request[Key]> };
