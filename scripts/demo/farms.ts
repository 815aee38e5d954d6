import type { Farm } from '@/core/records/entities';

export type DemoFarm = {
  name: string;
  /** Set for a client with no account. The other farms are the demo owner's. */
  contact?: Pick<Farm, 'contactName' | 'contactPhone'>;
  facts: Pick<Farm, 'crop' | 'hectares' | 'lat' | 'lng'>;
  plots: { name: string; hectares: number }[];
  visits: [daysAgo: number, dictated: string][];
  nextVisitIn: number;
  postponedBy?: number;
};

export const FARMS: DemoFarm[] = [
  {
    name: 'Hill Farm',
    facts: { crop: 'Coffee', hectares: 12.5, lat: 4.638, lng: -75.571 },
    plots: [
      { name: 'Upper slope', hectares: 7 },
      { name: 'By the creek', hectares: 5.5 },
    ],
    visits: [
      [
        118,
        'Acid soil on the upper slope, with pale new leaves. I recommend liming before the rains. Buy 2 tons of dolomite lime. Remind him to take a soil sample in 2 months.',
      ],
      [
        84,
        'Berry borer in about 4% of the cherries along the edges. I recommend picking up the fallen fruit. Buy 20 borer traps and 1 kilo of Beauveria. Remind him to check the borer traps every two weeks.',
      ],
      [
        49,
        'Flowering is even and the borer is down to 1%. I recommend splitting the next fertilizer dose. Buy 6 bags of 15-15-15. Remind him to fertilize in 10 days.',
      ],
      [
        16,
        'Yellowing on the older leaves by the creek. I recommend opening the drains. Buy 4 bags of urea and 1 liter of copper fungicide. Remind him to open the drains next week.',
      ],
      [
        2,
        'Leaf rust on the lower branches of the upper slope. I recommend thinning the shade trees. Also keep the pickers out for two days after spraying. Buy two and a half liters of copper fungicide and 2 pruning shears. Remind him in 3 days to spray the upper slope and in 15 days to thin the shade trees.',
      ],
    ],
    nextVisitIn: 14,
  },
  {
    name: 'River Meadow',
    facts: { crop: 'Dairy cattle', hectares: 30, lat: 4.592, lng: -75.642 },
    plots: [{ name: 'Milking paddock', hectares: 8 }],
    visits: [
      [
        70,
        'The heifers are light for their age and carry worms. I recommend resting the low paddock. Buy 2 bottles of ivermectin 1%. Remind him to weigh the heifers every month.',
      ],
      [
        9,
        'Mild mastitis in cow 214. I recommend milking her last. Buy 12 tubes of cloxacillin and 3 bags of mineral salt. Remind him to test her milk in 12 days.',
      ],
    ],
    nextVisitIn: 0,
  },
  {
    name: 'Los Naranjos',
    contact: { contactName: 'Marta Silva', contactPhone: '+12025550111' },
    facts: { crop: 'Oranges', hectares: 8, lat: 4.551, lng: -75.553 },
    plots: [{ name: 'Young trees', hectares: 3 }],
    visits: [
      [
        33,
        'Leaf miner on the new shoots. I recommend spraying in the evening. Buy 500 ml of abamectin. Remind her to spray in 5 days.',
      ],
      [
        1,
        'Sooty mould under the aphid colonies. I recommend washing the worst trees. Buy 5 liters of potassium soap. Remind her to count the aphids in 10 days.',
      ],
    ],
    nextVisitIn: 21,
  },
  {
    name: 'El Roble',
    contact: { contactName: 'Luis Vega', contactPhone: '+12025550126' },
    facts: { crop: 'Avocado', hectares: 18.75, lat: 4.681, lng: -75.618 },
    plots: [],
    visits: [
      [
        40,
        'Root rot in the two lowest rows. I recommend watering less often. Buy 3 kilos of fosetyl. Remind him to drench the low rows next week.',
      ],
    ],
    nextVisitIn: 1,
    postponedBy: 1,
  },
];
