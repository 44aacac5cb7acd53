import { resolve } from 'node:path';
import { loadImageModels } from '../src/analysis/imageModels.ts';
import { evaluateFullBody } from './fullBodyEvaluation.ts';
import { evaluateGarments } from './garmentEvaluation.ts';

const EVALUATIONS = { garments: evaluateGarments, 'full-body': evaluateFullBody };

const [directoryArgument, onlyName] = process.argv.slice(2);
const evaluations = Object.entries(EVALUATIONS).filter(([name]) => !onlyName || name === onlyName);
if (!directoryArgument || evaluations.length === 0) {
  console.error(`Usage: npm run evaluate -- <data directory> [${Object.keys(EVALUATIONS).join(' | ')}]`);
  process.exit(2);
}

// npm runs scripts in server/, and sets INIT_CWD to the directory in which the path was typed.
const dataDirectory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
const { garmentAnalyzer } = await loadImageModels(process.env.CUTOUT_MODEL_PATH);
for (const [, evaluate] of evaluations) await evaluate(garmentAnalyzer, dataDirectory);
