import {idField} from '@roostline/core/records/fields';
import type {Request} from 'express';
import {z} from 'zod';
import {parseInput} from './parseInput';

const parametersSchema = z.object({id: idField});

export function parseIdParameter(request: Request): string {
  return parseInput(parametersSchema, request.params).id;
}
