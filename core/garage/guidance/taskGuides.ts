export interface TaskGuide {
  task: string;
  reason: string;
  signs: string[];
  supplies: string[];
  duration: string;
}

/**
 * General advice only. Torques, quantities and limits differ by model and belong to the owner's
 * manual.
 */
export const TASK_GUIDES = {
  engineOil: {
    task: 'Oil change',
    reason:
      'An off-road four-stroke holds very little oil, and heat and clutch debris wear it out fast. Fresh oil is the cheapest way to protect the cams and the crank.',
    signs: ['Dark, thin or burnt-smelling oil', 'Notchy shifting', 'Milky oil after water'],
    supplies: ['Oil of the grade in your manual', 'A new drain washer', 'Pan and torque wrench'],
    duration: '20 minutes',
  },
  oilFilter: {
    task: 'Oil filter',
    reason:
      'A full filter lets dirty oil past. What it has caught is also your earliest warning of engine wear, so look before you throw it away.',
    signs: ['Metal flakes in the oil or screen', 'Crushed or blackened pleats'],
    supplies: ['Filter and cover O-ring', 'Fresh oil', 'Solvent for the screen'],
    duration: '10 minutes with an oil change',
  },
  gearOil: {
    task: 'Gear oil',
    reason:
      'On a two-stroke this oil serves the gearbox and the clutch, and the clutch keeps shedding into it. Old oil wears bearings and makes the clutch drag.',
    signs: ['Grey, glittery or milky oil', 'Neutral is hard to find', 'A grabby clutch'],
    supplies: ['Oil of the grade in your manual', 'A new drain washer', 'Pan and measuring jug'],
    duration: '15 minutes',
  },
  valveClearance: {
    task: 'Valve clearance',
    reason:
      'Clearances close up as valves wear into their seats, and a tight valve burns. Note each measurement: one that keeps moving is near the end of its life.',
    signs: ['Hard starting', 'Popping or an uneven idle', 'A louder tick from the head'],
    supplies: ['A cold engine', 'Feeler gauges', 'Shims and a cover gasket'],
    duration: '45 minutes to check, 2 hours to shim',
  },
  piston: {
    task: 'Piston and rings',
    reason:
      'Pistons fatigue before they look worn. Changing one on time costs far less than the cylinder and crank that a broken one takes with it.',
    signs: ['Less compression or power', 'A rattle when cold', 'More smoke or oil use'],
    supplies: [
      'Piston kit matched to the cylinder',
      'Top-end gaskets',
      'Coolant and torque wrench',
    ],
    duration: 'Half a day',
  },
  crank: {
    task: 'Crank and bearings',
    reason:
      'The big end and main bearings give little warning, and a failure can split the cases. Check for play whenever the cylinder is off.',
    signs: ['Up-and-down play in the rod', 'A rumble or new vibration', 'Metal in the oil'],
    supplies: ['Crank or rod kit', 'Main bearings, seals and gaskets', 'Case splitter and pullers'],
    duration: 'A weekend, or a workshop job',
  },
  sparkPlug: {
    task: 'Spark plug',
    reason:
      'A worn or fouled plug makes starting harder and can stop the bike far from the van. Its colour also shows how the engine is running.',
    signs: ['Misfiring under load', 'Rounded electrodes', 'A wet or sooty tip'],
    supplies: ['The plug named in your manual', 'Plug spanner', 'Gap gauge'],
    duration: '15 minutes',
  },
  reeds: {
    task: 'Inspect reeds',
    reason:
      'Reed petals flex on every stroke. Once they chip or stop sealing, the engine loses its low-end response.',
    signs: ['A bog off idle', 'Frayed petal edges', 'Light showing past a closed petal'],
    supplies: ['Intake gasket', 'Spare petals', 'A torch'],
    duration: '45 minutes',
  },
  powerValve: {
    task: 'Clean power valve',
    reason:
      'Carbon makes the exhaust valve stick, and the engine then loses either its bottom or its top end. Not every small engine has one.',
    signs: ['Flat power at one end of the revs', 'A stiff linkage', 'Heavy black ooze'],
    supplies: ['Carbon cleaner and a soft brush', 'Cover gaskets', 'Photos of how it came apart'],
    duration: '2 hours',
  },
  clutch: {
    task: 'Inspect clutch',
    reason:
      'Thin plates slip and overheat the oil, and a notched basket makes the clutch drag. Measure against the limits in your manual.',
    signs: ['Revs rise without drive', 'Creeping with the lever in', 'Burnt-smelling oil'],
    supplies: ['Calipers', 'Cover gasket', 'Plates and springs, if worn'],
    duration: '40 minutes',
  },
  silencer: {
    task: 'Repack silencer',
    reason:
      'Burnt-out packing costs power, fails noise tests and lets heat crack the can. Noise is also how riding areas get closed.',
    signs: ['A louder, tinny note', 'Hot spots on the can', 'Oil running from the end cap'],
    supplies: ['Packing for your engine type', 'High-temperature sealant', 'Gloves and rivets'],
    duration: '45 minutes',
  },
  fork: {
    task: 'Fork service',
    reason:
      'Fork oil fills with metal from the bushings, and damping fades so slowly that you adapt to it. Left long enough, the tubes lose their coating.',
    signs: ['Oil on the fork tubes', 'Harsh over small bumps', 'Bottoming more easily'],
    supplies: ['Fork oil, seals and bushings', 'Seal driver and cap tool', 'Your clicker settings'],
    duration: '3 hours, or a workshop job',
  },
  shock: {
    task: 'Shock service',
    reason:
      'The shock works a small amount of oil very hard. It holds gas under high pressure, so leave it to a specialist unless you have the tools.',
    signs: ['The rear kicks or fades when hot', 'Oil on the shaft', 'A crumbling bump stop'],
    supplies: ['A booking with a suspension shop', 'Your clicker and sag settings'],
    duration: '30 minutes to remove',
  },
  pivots: {
    task: 'Grease pivots',
    reason:
      'Water and pressure washers strip the grease from the linkage, swingarm and steering bearings. Dry ones rust and make good suspension feel bad.',
    signs: ['Play when you lift the rear wheel', 'Squeaks', 'A notch in the steering'],
    supplies: ['Waterproof grease', 'A stand and torque wrench', 'Spare seals'],
    duration: '2 to 3 hours',
  },
  brakeFluid: {
    task: 'Brake fluid',
    reason:
      'Brake fluid absorbs water even while the bike stands, then boils on a long descent. Do a hydraulic clutch too, but check its cap: some take mineral oil.',
    signs: ['A spongy lever', 'Brakes that fade when hot', 'Dark fluid'],
    supplies: ['Sealed fluid of the type on the cap', 'Clear hose and a spanner', 'Rags'],
    duration: '40 minutes',
  },
  coolant: {
    task: 'Coolant',
    reason:
      'The additives that stop corrosion run out with age. Only open the radiator cap when the engine is cold.',
    signs: ['Cloudy or rusty coolant', 'Boiling over sooner', 'Drips under the water pump'],
    supplies: ['Ready-mixed coolant', 'A new drain washer', 'Pan and funnel'],
    duration: '30 minutes',
  },
  brakePads: {
    task: 'Inspect brake pads',
    reason:
      'One muddy day can finish a set of pads, and bare backing plates ruin a disc within minutes.',
    signs: ['Wear grooves nearly gone', 'Scraping', 'A low fluid level'],
    supplies: ['A torch', 'Spare pads and pins', 'Brake cleaner'],
    duration: '5 minutes to check, 20 to change',
  },
  driveKit: {
    task: 'Chain and sprockets',
    reason:
      'A stretched chain eats sprockets, and a thrown one can break the cases. Wear decides when, and they are best changed as a set.',
    signs: ['Hooked teeth', 'Stiff links', 'Adjusters near the end of their travel'],
    supplies: ['Chain and both sprockets', 'Chain tool', 'Thread locker and torque wrench'],
    duration: '1 hour',
  },
  wheelBearings: {
    task: 'Inspect wheel bearings',
    reason: 'A bearing with a little play soon collapses, and can take the hub with it.',
    signs: ['Side play at the rim', 'A gritty feel', 'Rust behind the seals'],
    supplies: ['A stand', 'Grease', 'Bearings and seals, if worn'],
    duration: '10 minutes to check',
  },
  fuelFilter: {
    task: 'Fuel filter',
    reason:
      'On an injected bike, a blocked filter starves the engine and overworks the pump. Work outdoors, away from any flame.',
    signs: ['Hesitation at full throttle', 'Cutting out when hot', 'A louder fuel pump'],
    supplies: ['In-tank filter and inline screen', 'Clamps and tank seal', 'An empty fuel can'],
    duration: '1 hour',
  },
  airFilter: {
    task: 'Air filter',
    reason:
      'Dust that gets past the filter grinds away the piston, cylinder and valves. In dust or sand, fit a clean one for every ride.',
    signs: ['Dirt caked on the foam', 'Dry patches', 'Dust in the intake boot'],
    supplies: ['Filter cleaner and filter oil', 'Gloves', 'A spare, ready oiled'],
    duration: '15 minutes, plus drying',
  },
  chainCare: {
    task: 'Chain slack and lube',
    reason:
      'A tight chain loads the gearbox bearings as the suspension compresses, and a loose one can jump off. Measure it where your manual says.',
    signs: ['Chain slap', 'Dry or rusty rollers'],
    supplies: ['Chain lube and a brush', 'A ruler', 'Axle spanner and torque wrench'],
    duration: '10 minutes',
  },
  fasteners: {
    task: 'Spokes and bolts',
    reason:
      'Vibration loosens spokes, rim locks and sprocket bolts, most of all on new wheels. Tighten spokes a little at a time, all the way round.',
    signs: ['A dull note from a tapped spoke', 'A leaning valve stem', 'New rattles'],
    supplies: ['Spoke key', 'Torque wrench', 'Thread locker'],
    duration: '15 minutes',
  },
} satisfies Record<string, TaskGuide>;

export type TaskKey = keyof typeof TASK_GUIDES;
