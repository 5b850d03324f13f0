declare module 'saxen' {
  export class Parser {
    on(event: 'openTag', listener: (name: string, attributes: () => Partial<Record<string, string>>) => void): this;
    on(event: 'closeTag' | 'text', listener: (nameOrText: string) => void): this;
    parse(xml: string): void;
  }
}
