import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import type { Language } from '../../../src/modules/content/types';

// MathJax's speech engine has no Finnish. Screen readers pronounce the symbols themselves, so
// only the two-dimensional layout needs words. `{N}` is the MathML element's child at index N.
const TEMPLATES: Record<string, Record<Language, string>> = {
  mfrac: { fi: '{0} jaettuna {1}', sv: '{0} delat med {1}', en: '{0} over {1}' },
  msqrt: { fi: 'neliöjuuri {0}', sv: 'kvadratroten ur {0}', en: 'square root of {0}' },
  mroot: { fi: '{1}. juuri {0}', sv: 'rot {1} ur {0}', en: 'root {1} of {0}' },
  msup: { fi: '{0} potenssiin {1}', sv: '{0} upphöjt till {1}', en: '{0} to the power {1}' },
  msubsup: {
    fi: '{0} alaindeksi {1} yläindeksi {2}',
    sv: '{0} nedre index {1} övre index {2}',
    en: '{0} subscript {1} superscript {2}',
  },
  munderover: {
    fi: '{0} alaraja {1} yläraja {2}',
    sv: '{0} från {1} till {2}',
    en: '{0} from {1} to {2}',
  },
};
const NON_EXPONENT_PATTERN = /^[′″‴°+−∗]+$/;
const INVISIBLE_OPERATOR_PATTERN = /[\u2061-\u2064]/g;

export function getSpokenText(node: MmlNode, language: Language): string {
  if (node.isToken) {
    const text = (node as AbstractMmlTokenNode).getText();
    return text.replace(INVISIBLE_OPERATOR_PATTERN, '').replace('∘', '°').trim();
  }
  if (node.kind === 'mphantom') {
    return '';
  }
  const children = node.childNodes.map(child => (child ? getSpokenText(child, language) : ''));
  const template = TEMPLATES[node.kind]?.[language];
  if (template && !NON_EXPONENT_PATTERN.test(children[1] ?? '')) {
    return template.replace(/\{(\d)\}/g, (_, index: string) => {
      const child = children[Number(index)] ?? '';
      return child.includes(' ') ? `(${child})` : child;
    });
  }
  return children.filter(Boolean).join(node.kind === 'mtable' ? '; ' : ' ');
}
