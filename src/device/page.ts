/** Only a web page has a title and a language of its own. */
export const describePage: (title: string, language: string) => void = () => {};
