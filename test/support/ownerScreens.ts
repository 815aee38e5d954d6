// Every screen and sheet that an owner can reach, for the "large and simple" audits.
import type { SignedIn } from '@/core/accounts';
import type { en } from '@/locales/en';
import { inDays, writeVisit } from './visits';
import type { World } from './world';

export const FLOOR = { text: 20, target: 64, actionsPerCard: 2, contrast: 7 };

const FARM = 'Hacienda Nuestra Señora de la Concepción del Alto';

/** An owner with long names and every kind of card, one with nothing yet, and one with no farm. */
export async function setScene(world: World) {
  const name = 'María de los Ángeles Villavicencio Echeverría';
  const adviser = await world.person('adviser', { name, phone: '+573001234567' });
  const vet = await world.person('adviser', {
    name: 'Juan Sebastián Castañeda',
    phone: '+12025550143',
  });
  const email = 'francisco.javier.bustamante.santamaria@example.com';
  const owner = await world.person('owner', {
    name: 'Francisco Javier Bustamante Santamaría',
    email,
  });
  const farm = await world.server.join(owner, adviser, FARM);
  const ranch = await world.server.join(owner, vet, 'El Roble');

  const product = 'Oxicloruro de cobre 58,8 % polvo mojable';
  const title = 'Fumigar el lote de la parte alta antes de las lluvias';
  const visit = await adviser.act(async (action) => {
    await action.update('farm', farm.id, {
      crop: 'Café y plátano en asocio',
      hectares: 12345.67,
      lat: 4.8,
      lng: -75.7,
    });
    await writeVisit(action, farm, { status: 'scheduled', scheduledFor: inDays(9) });
    await writeVisit(action, farm, { scheduledFor: inDays(-90), buy: [[3, 'bag', 'Urea']] });
    return writeVisit(action, farm, {
      diagnosis:
        'Roya en el tercio inferior de las plantas, con defoliación moderada junto a la quebrada.',
      recommendations: ['Podar las ramas bajas', 'Mejorar el drenaje del lote'],
      correctedAt: action.now,
      buy: [
        [1250.5, 'kg', product],
        [2.5, 'liter/ha', 'Fungicida'],
        [1, 'bag', 'Cal'],
      ],
      tasks: [
        { title, dueDate: inDays(-40), recurrence: 'biweekly' },
        { title: 'Podar', dueDate: inDays(0), status: 'done' },
        {
          title: 'Abonar',
          dueDate: inDays(0),
          status: 'could_not',
          reason: 'Llovió toda la semana',
        },
      ],
    });
  });
  await vet.act((action) => writeVisit(action, ranch, { buy: [[2, 'kg', product]] }));
  await owner.act(async (action) => {
    const { id } = await action.query((db) =>
      db
        .selectFrom('purchaseItem')
        .select('id')
        .where('product', '=', 'Cal')
        .executeTakeFirstOrThrow(),
    );
    await action.update('purchaseItem', id, { boughtAt: action.now });
  });
  const task = await vet.act((action) =>
    action.create('task', { farmId: ranch.id, title, dueDate: inDays(40) }),
  );
  const photoId = await world.server.upload(owner, farm.id);
  await owner.act((action) =>
    action.update('photo', photoId, { tags: ['pest', 'irrigation'], note: title }),
  );

  const newcomer = await world.person('owner');
  const bare = await world.server.join(newcomer, await world.person('adviser'));
  const people: Record<Reader, SignedIn | undefined> = {
    owner,
    newcomer,
    farmless: await world.person('owner'),
    visitor: undefined,
  };
  const pathOf = ({ route, reader }: OwnerScreen) => {
    const id = { visit: visit.id, photo: photoId, due: task.id }[route.split('/')[1]!];
    return route.replace('[id]', id ?? (reader === 'newcomer' ? bare : farm).id);
  };
  return { people, pathOf };
}

export const READERS = ['visitor', 'farmless', 'newcomer', 'owner'] as const;
type Reader = (typeof READERS)[number];

export type OwnerScreen = {
  route: string;
  reader: Reader;
  /** Text that shows once the screen has loaded. */
  shows: string;
  /** The start of the name of a button that opens a sheet or brings up errors. */
  tap?: string;
  /** Text that shows after the tap. */
  then?: string;
};

export function ownerScreens(words: typeof en): OwnerScreen[] {
  const { account, answers, auth, buying, common, contact, farm, myFarm, visits } = words;
  const { outbox, photos, plans, settings } = words;
  const screens: Record<Reader, [route: string, shows: string, tap?: string, then?: string][]> = {
    visitor: [
      ['/sign-in', auth.forgot, auth.signIn, auth.missing.email],
      ['/sign-up', auth.trial, auth.signUp, auth.missing.role],
      ['/reset-password', auth.resetText, auth.reset, auth.missing.code],
    ],
    farmless: [['/join-farm', myFarm.joinText, myFarm.joinVerb, myFarm.nameMissing]],
    newcomer: [
      ['/month', answers.empty],
      ['/to-buy', buying.empty],
      ['/shop', buying.empty],
      ['/my-farm', common.notSet],
      ['/farm/[id]/visits', visits.empty],
      ['/farm/[id]/photos', photos.none],
    ],
    owner: [
      ['/month', answers.stillToDo, answers.couldNot, answers.reasonTitle],
      ['/to-buy', buying.showAtShop, buying.ask, contact.askWhom],
      ['/shop', 'Fungicida'],
      ['/due/[id]', answers.couldNot],
      ['/my-farm', farm.hectares, `${myFarm.farm}:`, myFarm.choose],
      ['/farm/[id]/visits', visits.corrected],
      ['/visit/[id]', visits.recommendations],
      ['/farm/[id]/edit', farm.hectares],
      ['/farm/[id]/photos', photos.tag.pest],
      ['/farm/[id]/add-photo', photos.gallery],
      ['/photo/[id]', photos.tag.pest, photos.delete, common.notNow],
      ['/settings', settings.language, settings.language, settings.phoneLanguage],
      ['/settings', settings.language, auth.signOut, account.signOutQuestion],
      ['/profile', auth.phone],
      ['/plans', plans.noPayment, plans.haveCode, plans.code],
      ['/sync-status', outbox.lastSynced],
      ['/change-password', account.currentPassword],
      ['/delete-account', account.deleteWarning],
      ['/sign-in-again', auth.signInAgain],
      ['/month', answers.stillToDo, contact.call, contact.didNotOpen],
    ],
  };
  return READERS.flatMap((reader) =>
    screens[reader].map(([route, shows, tap, then]) => ({ reader, route, shows, tap, then })),
  );
}
