import {
  MIN_PASSWORD_LENGTH,
  POSTCODE_LENGTH,
  RESET_CODE_LENGTH,
  TAX_ID_LENGTH,
} from '@voltagora/domain';
import type {TextInputProps} from 'react-native';
import type {Mask} from 'react-native-mask-input';

export interface FieldDefinition {
  label: string;
  requiredMessage: string;
  /** Shown for a value of the wrong format. */
  invalidMessage?: string;
  mask?: Mask;
  inputProps: TextInputProps;
}

/**
 * Keeps only digits, with a space before the digit at `spaceIndex`. The mask grows with the text,
 * so a value that is too long fails validation instead of being truncated.
 */
function createDigitMask(spaceIndex?: number): Mask {
  return (text = '') =>
    [...text.replace(/\D/g, '')].flatMap((_digit, index) =>
      index === spaceIndex ? [' ', /\d/] : [/\d/],
    );
}

const VERBATIM_INPUT = {autoCapitalize: 'none', autoCorrect: false} as const;
const NAME_INPUT = {autoCapitalize: 'words', autoCorrect: false} as const;

export const FIELD_TYPES = {
  email: {
    label: 'E-mail',
    requiredMessage: 'Enter your e-mail address.',
    invalidMessage: 'Enter an e-mail address like name@example.com.',
    inputProps: {
      ...VERBATIM_INPUT,
      inputMode: 'email',
      autoComplete: 'email',
      textContentType: 'username',
    },
  },
  currentPassword: {
    label: 'Password',
    requiredMessage: 'Enter your password.',
    inputProps: {
      ...VERBATIM_INPUT,
      secureTextEntry: true,
      autoComplete: 'current-password',
    },
  },
  newPassword: {
    label: 'New password',
    requiredMessage: 'Choose a password.',
    invalidMessage: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    inputProps: {
      ...VERBATIM_INPUT,
      secureTextEntry: true,
      autoComplete: 'new-password',
      placeholder: `${MIN_PASSWORD_LENGTH} characters or more`,
    },
  },
  resetCode: {
    label: 'Reset code',
    requiredMessage: 'Enter the code from the e-mail.',
    invalidMessage: `The code has ${RESET_CODE_LENGTH} digits.`,
    mask: createDigitMask(RESET_CODE_LENGTH / 2),
    inputProps: {
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
      placeholder: `${RESET_CODE_LENGTH} digits`,
    },
  },
  name: {
    label: 'Full name',
    requiredMessage: 'Enter a name.',
    inputProps: {...NAME_INPUT, autoComplete: 'name'},
  },
  phone: {
    label: 'Phone',
    requiredMessage: 'Enter a phone number for the courier.',
    invalidMessage: 'Enter a phone number like 691 234 5678.',
    inputProps: {inputMode: 'tel', autoComplete: 'tel'},
  },
  street: {
    label: 'Street',
    requiredMessage: 'Enter the street.',
    inputProps: {...NAME_INPUT, autoComplete: 'address-line1'},
  },
  // A street number can hold letters and dashes, so it needs the full keyboard.
  streetNumber: {
    label: 'Number',
    requiredMessage: 'Enter the number.',
    inputProps: {autoCapitalize: 'characters', autoCorrect: false},
  },
  postcode: {
    label: 'Postcode',
    requiredMessage: 'Enter the postcode.',
    invalidMessage: `Enter exactly ${POSTCODE_LENGTH} digits.`,
    mask: createDigitMask(3),
    inputProps: {inputMode: 'numeric', autoComplete: 'postal-code'},
  },
  city: {
    label: 'City',
    requiredMessage: 'Enter the city or town.',
    inputProps: {...NAME_INPUT, textContentType: 'addressCity'},
  },
  region: {
    label: 'Region',
    requiredMessage: 'Enter the region.',
    inputProps: {...NAME_INPUT, textContentType: 'addressState'},
  },
  companyName: {
    label: 'Company name',
    requiredMessage: 'Enter the company’s name.',
    inputProps: {...NAME_INPUT, autoComplete: 'organization'},
  },
  taxId: {
    label: 'Tax ID',
    requiredMessage: 'Enter the company’s tax ID.',
    invalidMessage: `The tax ID must be exactly ${TAX_ID_LENGTH} digits.`,
    mask: createDigitMask(),
    inputProps: {
      inputMode: 'numeric',
      autoComplete: 'off',
      placeholder: `${TAX_ID_LENGTH} digits`,
    },
  },
  taxOffice: {
    label: 'Tax office',
    requiredMessage: 'Enter the tax office.',
    inputProps: NAME_INPUT,
  },
  activity: {
    label: 'Business activity',
    requiredMessage: 'Enter what the company does.',
    inputProps: {autoCapitalize: 'sentences'},
  },
} satisfies Record<string, FieldDefinition>;
