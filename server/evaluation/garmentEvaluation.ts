import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { GarmentAnalyzer } from '../src/analysis/garmentAnalyzer.ts';
import { CATEGORIES } from '../src/items/vocabulary.ts';

type IndexRow = { id: string; category: string; split: string };
type Outcome = { expected: string; proposed: string };

function formatAccuracy(label: string, outcomes: Outcome[]): string {
  const correctCount = outcomes.filter(({ expected, proposed }) => expected === proposed).length;
  const percent = ((100 * correctCount) / outcomes.length).toFixed(1);
  return `${label.padEnd(10)} ${percent.padStart(5)}%  ${correctCount}/${outcomes.length}`;
}

function formatMistakes(outcomes: Outcome[]): string {
  const counts = new Map<string, number>();
  for (const { expected, proposed } of outcomes) {
    if (expected !== proposed) counts.set(proposed, (counts.get(proposed) ?? 0) + 1);
  }
  return [...counts].map(([proposed, count]) => `${count} as ${proposed}`).join(', ');
}

/** Prints the category accuracy on the validation photos. A photo with no cutout counts as wrong. */
export async function evaluateGarments(analyzer: GarmentAnalyzer, dataDirectory: string): Promise<void> {
  const directory = join(dataDirectory, 'garments');
  const rows = parse<IndexRow>(await readFile(join(directory, 'index.csv')), { columns: true });
  const outcomes: Outcome[] = [];
  for (const { id, category } of rows.filter(({ split }) => split === 'validation')) {
    const garment = await analyzer.analyzeGarment(await readFile(join(directory, 'photos', `${id}.jpg`)));
    outcomes.push({ expected: category, proposed: garment?.fields.category ?? 'no garment' });
  }

  console.log('Category accuracy on single-garment photos');
  for (const category of CATEGORIES) {
    const categoryOutcomes = outcomes.filter(({ expected }) => expected === category);
    if (categoryOutcomes.length === 0) continue;
    console.log(
      `${formatAccuracy(category, categoryOutcomes).padEnd(28)}${formatMistakes(categoryOutcomes)}`,
    );
  }
  console.log(formatAccuracy('all', outcomes));
}
