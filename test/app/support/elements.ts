import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { HostElement } from './driver';

/** Includes elements that are hidden from screen readers. */
export function findHostElements(predicate: (element: HostElement) => boolean): HostElement[] {
  return screen.root.findAll(
    (element: HostElement) => typeof element.type === 'string' && predicate(element),
  );
}

/** The open sheets and dialogs, bottom first. */
export function getOverlays() {
  return findHostElements(element => element.props.role === 'dialog');
}

export function getOverlayTitles() {
  return getOverlays().map(overlay => overlay.props['aria-label']);
}

export function getStyle(element: HostElement) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** The sum of `property` over the views that contain `element`. */
export function sumAncestorPadding(element: HostElement, property: string) {
  let padding = 0;
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (typeof ancestor.type === 'string') {
      padding += getStyle(ancestor)[property] ?? 0;
    }
  }
  return padding;
}
