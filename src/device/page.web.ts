export function describePage(title: string, language: string): void {
  document.title = title;
  document.documentElement.lang = language;
}
