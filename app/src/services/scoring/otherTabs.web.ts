export function watchOtherTabs(onChange: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => key && onChange(key));
}
