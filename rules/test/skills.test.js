import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMatchingSkills, getSkillLabel, skillsSchema } from '../skills.js';

test('skills match across languages and spellings', () => {
  const skills = ['Jardinería', 'Plomería', 'Ajedrez', 'Cooking'];
  assert.deepEqual(
    findMatchingSkills(skills, ['gardening', 'fontaneria', 'AJEDREZ']),
    skills.slice(0, 3),
  );
});

test('a catalogued skill is translated and a free tag is not', () => {
  assert.deepEqual(
    ['gardening', 'constructor'].map((skill) => getSkillLabel(skill, 'es')),
    ['Jardinería', 'constructor'],
  );
});

test('the same skill in two languages is kept once', () => {
  assert.deepEqual(skillsSchema.parse(['Gardening', 'jardineria', '🎸', '🎹']), [
    'Gardening',
    '🎸',
    '🎹',
  ]);
});

test('skills that differ only by a symbol are all kept', () => {
  assert.deepEqual(skillsSchema.parse(['C++', 'C#', 'C']), ['C++', 'C#', 'C']);
});
