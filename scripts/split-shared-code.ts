// Expo puts every module that two lazy screens share into one script, which the page loads before
// it starts, so each new area would slow every visit. This cuts that script into pieces, by which
// screens use them. `app/src/loadSharedCode.web.ts` then loads a screen's pieces with the screen.
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SCRIPTS = '_expo/static/js/web';
/** Below this, one more request costs more than the code that it would spare other screens. */
const SMALLEST_PIECE = 8000;

interface Module {
  id: number;
  imports: number[];
  code: string;
}

/** Metro writes each module as `__d(function(){…},id,imports);`, starting on a new line. */
function modulesIn(script: string): Module[] {
  const definitions = script.split(/^(?=__d\()/m).filter((code) => code.startsWith('__d('));
  return definitions.map((code) => {
    const [, id, imports] = /^[^]*\},(\d+),(\[[^\]]*\]|\{".*\})\);$/m.exec(code) ?? [];
    if (!imports) throw new Error(`Metro wrote a module in an unknown form: ${code.slice(-200)}`);
    const ids = Object.values(JSON.parse(imports)).filter((entry) => typeof entry === 'number');
    return { id: Number(id), imports: ids, code: `${code.trimEnd()}\n` };
  });
}

/** The shared modules that a script needs, directly or through one another. */
function reach(script: string, shared: Map<number, Module>): Set<Module> {
  const reached = new Set(modulesIn(script));
  for (const { imports } of reached) {
    for (const id of imports) {
      const found = shared.get(id);
      if (found) reached.add(found);
    }
  }
  return new Set([...reached].filter(({ id }) => shared.has(id)));
}

const codeOf = (modules: Module[]): string => modules.map(({ code }) => code).join('');

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return [...groups.values()];
}

/** Modules with the same users make a piece. Small pieces join those of their first user. */
function cutIntoPieces(modules: Module[], usersOf: (module: Module) => string[]): Module[][] {
  const alike = groupBy(modules, (module) => usersOf(module).join());
  const large = alike.filter((group) => codeOf(group).length >= SMALLEST_PIECE);
  const rest = alike.filter((group) => !large.includes(group)).flat();
  return [...large, ...groupBy(rest, (module) => `${usersOf(module)[0]}`)];
}

export async function splitSharedCode(exported: string, basePath: string): Promise<void> {
  const folder = join(exported, SCRIPTS);
  const read = (name: string): Promise<string> => readFile(join(folder, name), 'utf8');
  const urlOf = (name: string): string => `${basePath}/${SCRIPTS}/${name}`;
  async function writeScript(prefix: string, code: string): Promise<string> {
    const name = `${prefix}-${createHash('sha256').update(code).digest('hex').slice(0, 32)}.js`;
    await writeFile(join(folder, name), code);
    return name;
  }

  const page = await readFile(join(exported, 'index.html'), 'utf8');
  const names = (await readdir(folder)).sort();
  const common = names.find((name) => name.startsWith('__common-'));
  if (!common) throw new Error('The export has no shared script to split.');
  const shared = new Map(modulesIn(await read(common)).map((module) => [module.id, module]));

  const atStart = new Set<Module>();
  const lazy: { name: string; needs: Set<Module> }[] = [];
  for (const name of names.filter((other) => other !== common)) {
    const needs = reach(await read(name), shared);
    if (page.includes(name)) needs.forEach((module) => atStart.add(module));
    else lazy.push({ name, needs });
  }

  const usersOf = (module: Module): string[] =>
    lazy.filter(({ needs }) => needs.has(module)).map(({ name }) => name);
  const later = [...shared.values()].filter((module) => !atStart.has(module));
  const piecesByScript: Record<string, string[]> = {};
  for (const piece of cutIntoPieces(later, usersOf)) {
    const url = urlOf(await writeScript('shared', codeOf(piece)));
    for (const user of new Set(piece.flatMap(usersOf))) {
      (piecesByScript[urlOf(user)] ??= []).push(url);
    }
  }

  const list = `globalThis.__sharedPieces=${JSON.stringify(piecesByScript)};\n`;
  const first = await writeScript('pieces', list + codeOf([...atStart]));
  await writeFile(join(exported, 'index.html'), page.replace(common, first));
  await rm(join(folder, common));
}
