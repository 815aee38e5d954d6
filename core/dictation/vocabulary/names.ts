import type { Phrases } from './terms';

/**
 * Common given names, in any language, for recognisers that write no capitals. None is also an
 * everyday word, a month or a crop, as are Mark, Rose, Julio and Rosa.
 */
export const GIVEN_NAMES: Phrases = `adam, alberto, alejandro, alfonso, alfredo, alice, alvaro, ana,
  andrea, andres, andrew, ann[a|e], antonio, armando, arturo, barbara, beatriz, ben, brian, camilo,
  carlos, carmen, carolina, catherine, cesar, charles, chris, claudia, daniel[a], dave, david, diana,
  diego, eduardo, edward, elena, elizabeth, emily, emma, enrique, ernesto, esther, felipe, fernando,
  francis[co], gabriel[a], gary, george, gloria, greg, guillermo, gustavo, hector, helen,
  henry, hernan, hugo, ian, isabel, ivan, jaime, jairo, james, jane, jason, javier, jennifer, jesus,
  jim, joe, john, jorge, jose, joseph, juan[a], julia[n], karen, kate, kevin, laura, lisa,
  lucia, lucy, luis[a], manuel, marcos, margaret, maria, mario, mart(a|ha|in), mary, matthew, mauricio,
  michael, miguel, mike, moses, oscar, pablo, patricia, patrick, paul[a], pedro, peter, rafael,
  ramon, raul, ricardo, richard, robert[o], rodrigo, ruben, ruth, sam[uel], sandra, sara[h], sergio,
  simon, sofia, stephen, steve[n], susan[a], teresa, thomas, tim, tom[as], tony, victor, william`;
