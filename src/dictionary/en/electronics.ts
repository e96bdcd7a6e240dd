import type { Department } from '../../domain/department';

/** Consumer electronics, which no store category sells. */
export const ELECTRONICS: Department[] = [
  // Computers and phones
  {
    categories: ['other'],
    entries: [
      'electronics, gadget',
      '📱 phone, smartphone, cell phone, iPhone, Android, Samsung Galaxy, Google Pixel, SIM card',
      'phone case, iPhone case, iPad case, tablet case, laptop case, laptop sleeve, case, screen protector, phone holder, phone mount, phone stand, PopSocket, selfie stick',
      'iPad, tablet computer, Android tablet, graphics tablet, drawing tablet, Fire tablet, Galaxy Tab, Kindle, e-reader, stylus, Apple Pencil',
      '💻 laptop, computer, PC, desktop, MacBook, iMac, Chromebook, server',
      '🖥️ monitor, display, touchscreen, monitor arm, monitor stand',
      '⌨️ keyboard, mouse, mouse pad, mousepad, trackpad, webcam',
      '🖨️ printer, scanner, copier, fax machine, shredder, laminator, label maker, calculator',
      'printer ink, ink, ink cartridge, toner cartridge, printer toner, printer cartridge, filament',
      'hard drive, SSD, flash drive, USB drive, thumb drive, USB stick, memory stick, memory card, SD card, microSD, card reader, drive',
      'motherboard, CPU, processor, GPU, graphics card, video card, sound card, RAM, power supply, heatsink, CPU cooler, circuit board, Raspberry Pi, Arduino',
      'modem, wifi router, wireless router, wifi extender, network switch, ethernet switch, access point, USB hub, docking station, dock, dongle',
      'charger, phone charger, charging cable, charging pad, power bank, laptop battery, phone battery, camera battery',
      'USB cable, USB-C cable, lightning cable, HDMI cable, ethernet cable, audio cable, aux cable, aux cord, USB adapter, HDMI adapter, USB, HDMI',
      'software, antivirus',
      'smartwatch, Apple Watch, Fitbit, fitness tracker, AirTag, GPS, Garmin',
    ],
  },
  // Audio, video and games
  {
    categories: ['other'],
    entries: [
      '📺 TV, television, projector, projector screen, remote, remote control, antenna, Apple TV, Roku, Chromecast, Fire Stick',
      '🎧 headphones, earphones, earbuds, ear buds, headset, AirPods',
      '🔊 speakers, soundbar, sound bar, subwoofer, amplifier, receiver, stereo, home theater, Alexa, Echo Dot',
      'radio, walkie talkie, turntable, record player, DVD player, CD player, MP3 player, player, recorder, boombox',
      '🎤 microphone, mic, karaoke, audio interface',
      '📷 camera, camcorder, DSLR, GoPro, dash cam, Polaroid, Instax, lens, lens cap, lens filter, tripod, gimbal, ring light, camera strap',
      'drone, binoculars, telescope, microscope',
      '🎮 video game, game console, PlayStation, PS5, PS4, Xbox, Nintendo, Nintendo Switch, game controller, Xbox controller, PS5 controller, gamepad, joystick, VR headset',
      'Sony, Bose, JBL, Sonos, Logitech, Lenovo, Dell, Asus, Acer, Canon, Nikon, Anker, Microsoft',
    ],
  },
];
