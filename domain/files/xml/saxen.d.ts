declare module 'saxen' {
  /** Text and attribute values arrive with their character references unresolved. */
  interface Hooks {
    /** `getAttributes` returns false for malformed attributes. */
    openTag(
      name: string,
      getAttributes: () => Record<string, string> | false,
    ): void;
    closeTag(name: string): void;
    text(value: string): void;
    cdata(value: string): void;
    error(error: Error): void;
  }

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    write(markup: string): this;
  }
}
