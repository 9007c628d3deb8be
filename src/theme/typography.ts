import { Platform, StyleSheet } from 'react-native';

export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  // Task text cannot set `lineHeight`, which clips an inline formula on phones, and iOS does not
  // slant a face by itself. These faces have a line height of 1.5 and the slant built in.
  reading: 'BricolageReading-Regular',
  readingBold: 'BricolageReading-Bold',
  readingItalic: 'BricolageReading-Italic',
  readingBoldItalic: 'BricolageReading-BoldItalic',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});
