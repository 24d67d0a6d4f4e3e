import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const MIN_FITTED_FONT_SIZE = 4;

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

function shrinkToFit(element, maxFontSize) {
  for (let fontSize = maxFontSize; fontSize >= MIN_FITTED_FONT_SIZE; fontSize -= 0.5) {
    // scrollWidth is rounded, so the test runs one step above the size that is kept.
    element.style.fontSize = `${fontSize + 0.5}px`;
    const fits =
      element.scrollWidth <= element.clientWidth &&
      element.scrollHeight < element.clientHeight + fontSize / 2;
    element.style.fontSize = `${fontSize}px`;
    if (fits) {
      return;
    }
  }
}

function scaleComponent(Component, fontScale) {
  const { render } = Component;

  Component.render = function ScaledComponent(props, forwardedRef) {
    'use no memo'; // `render` calls hooks, so React Compiler must not cache its result.
    const elementRef = useRef(null);
    const scaledStyle = getScaledStyle(props, fontScale);

    useImperativeHandle(forwardedRef, () => elementRef.current, []);
    useLayoutEffect(() => {
      if (!props.adjustsFontSizeToFit) {
        return undefined;
      }
      const element = elementRef.current;
      const observer = new ResizeObserver(() => shrinkToFit(element, scaledStyle.fontSize));
      observer.observe(element.parentElement);
      return () => observer.disconnect();
    });

    return render({ ...props, style: [props.style, scaledStyle] }, elementRef);
  };
}

/**
 * Applies a phone's system text size to the browser preview. react-native-web always reports a
 * `fontScale` of 1, and ignores `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  // A resize replaces the object that later listeners receive.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));

  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
}
