import type { Route, Schema } from '../routeWalk';
import type { Dice } from './dice';
import { BROKEN_BODIES, BROKEN_UPLOADS, oddValue, uploadOf, type RawBody } from './oddValues';
import { FILES, SoundValues, type Known } from './soundValues';

type Fields = Record<string, unknown>;

export interface MadeUpRequest {
  url: string;
  body: RawBody;
}

const CLIP = '\0\0\0\x18ftypisom';
const UPLOAD_ROUTE = /^POST \/(media|videos\/youtube|admin\/imports\/\w+)$/;

/** Makes up requests that are sound but for one part, so that they get as far in as they can. */
export class RequestMaker {
  private readonly sound: SoundValues;

  constructor(
    private readonly dice: Dice,
    known: Known,
  ) {
    this.sound = new SoundValues(dice, known);
  }

  /** `reached` is a path that got through before. It is mostly kept, unless it is the part to spoil. */
  make(route: Route, spoilt: boolean, reached?: string): MadeUpRequest {
    const { dice } = this;
    const { parameters = [] } = route.operation;
    const target = spoilt && this.partToSpoil(route);
    let path = route.path;
    const query: string[] = [];
    for (const parameter of parameters) {
      const { name, schema, required } = parameter;
      if (!required && parameter !== target && dice.chance(name === 'consent' ? 0 : 70)) continue;
      const inPath = parameter.in === 'path';
      const clue = inPath && name === 'id' ? route.path.slice(0, route.path.indexOf('{id}')) : name;
      const sound = this.sound.value(clue, schema);
      const value = parameter === target ? oddValue(dice, name, schema, sound) : sound;
      if (inPath) path = path.replace(`{${name}}`, () => encoded(value));
      else query.push(...[value].flat().map((one) => `${name}=${encoded(one)}`));
    }
    const keepsPath = !parameters.some((one) => one === target && one.in === 'path');
    if (reached && keepsPath && dice.chance(70)) path = reached;
    if (spoilt && dice.chance(5)) query.push(...query, 'a[b]=%zz');
    return { url: `${path}?${query.join('&')}`, body: this.body(route, target === 'body') };
  }

  private partToSpoil({ method, operation: { parameters = [], requestBody } }: Route): unknown {
    const inBody = method !== 'GET' && this.dice.chance(requestBody ? 85 : 40);
    return inBody || parameters.length === 0 ? 'body' : this.dice.pick(parameters);
  }

  private body({ method, path, operation }: Route, spoilt: boolean): RawBody {
    const { dice } = this;
    if (UPLOAD_ROUTE.test(`${method} ${path}`)) {
      const file = FILES[path.split('/').at(-1) ?? ''] ?? CLIP;
      if (!spoilt) return uploadOf(file);
      if (dice.chance(50)) return dice.pick([...BROKEN_UPLOADS, ...BROKEN_BODIES]);
      const cells = file.split(',');
      const at = dice.below(cells.length);
      return uploadOf(cells.with(at, String(oddValue(dice, '', {}, cells[at]))).join());
    }
    const schema = operation.requestBody?.content['application/json']?.schema;
    if (spoilt && method !== 'GET' && (!schema || dice.chance(10))) return dice.pick(BROKEN_BODIES);
    if (!schema) return [undefined, undefined];
    const sound = this.sound.value('', schema);
    return ['application/json', JSON.stringify(spoilt ? this.spoil('', schema, sound) : sound)];
  }

  /** Replaces the value, or one place inside it. */
  private spoil(name: string, given: Schema, sound: unknown): unknown {
    const { dice } = this;
    const choices = given.anyOf ?? given.oneOf;
    const schema = choices ? dice.pick(choices) : given;
    if (schema.properties && dice.chance(92)) {
      const [field, part] = dice.pick(Object.entries(schema.properties));
      const value = (sound as Fields | null)?.[field] ?? this.sound.value(field, part);
      return { ...(sound as Fields), [field]: this.spoil(field, part, value) };
    }
    if (Array.isArray(sound) && schema.items && dice.chance(50)) {
      return sound.with(0, this.spoil('', schema.items, sound[0]));
    }
    return oddValue(dice, name, schema, sound);
  }
}

/** A lone surrogate goes as the bytes that a careless encoder would make of it. */
const encoded = (value: unknown): string =>
  String(value).replace(/[^\w-]/gu, (character) =>
    /\p{Cs}/u.test(character) ? '%ED%A0%80' : encodeURIComponent(character),
  );
