import { DomHandler, isTag, type Element } from 'domhandler';
import { Parser } from 'htmlparser2';

const MAX_ARCH_LENGTH = 1_000_000;
const MAX_ARCH_DEPTH = 64;
const MAX_ELEMENT_COUNT = 10_000;

/** Stops the parser at the first element past a limit. */
class LimitedDomHandler extends DomHandler {
  private elementCount = 0;

  override onopentag(name: string, attributes: Record<string, string>): void {
    this.elementCount += 1;
    if (this.elementCount > MAX_ELEMENT_COUNT) {
      throw new RangeError(`arch has more elements than MAX_ELEMENT_COUNT ${MAX_ELEMENT_COUNT}`);
    }
    if (this.tagStack.length > MAX_ARCH_DEPTH) {
      throw new RangeError(`arch is nested deeper than MAX_ARCH_DEPTH ${MAX_ARCH_DEPTH}`);
    }
    super.onopentag(name, attributes);
  }
}

/** Returns the `<form>` element of a view's XML. Throws `RangeError` when there is none, or past a limit. */
export function parseArch(arch: string): Element {
  if (arch.length > MAX_ARCH_LENGTH) {
    throw new RangeError(`arch length ${arch.length} exceeds MAX_ARCH_LENGTH ${MAX_ARCH_LENGTH}`);
  }
  const handler = new LimitedDomHandler(null, { xmlMode: true });
  new Parser(handler, { xmlMode: true }).end(arch);

  const root = handler.root.children.find(isTag);
  if (root?.name !== 'form') throw new RangeError(`the root element of arch is ${root?.name}, expected form`);
  return root;
}
