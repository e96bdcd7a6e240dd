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
      '⌨️ keyboard, mouse, mouse pad, trackpad, webcam',
      '🖨️ printer, scanner, copier, fax machine, shredder, laminator, label maker, calculator',
      'printer ink, ink, ink cartridge, toner cartridge, printer toner, printer cartridge, filament',
      'hard drive, SSD, flash drive, USB drive, thumb drive, USB stick, memory stick, memory card, SD card, microSD, card reader, drive',
      'motherboard, CPU, processor, GPU, graphics card, video card, sound card, RAM, power supply, heatsink, CPU cooler, circuit board, Raspberry Pi, Arduino',
      'modem, wifi router, wireless router, wifi extender, network switch, ethernet switch, access point, USB hub, docking station, dock, dongle',
      'charger, phone charger, charging cable, charging pad, power bank, laptop battery, phone battery, camera battery',
      'USB cable, USB-C cable, lightning cable, HDMI cable, ethernet cable, audio cable, aux cable, aux cord, USB adapter, HDMI adapter, USB, HDMI',
      'software, antivirus',
      'smartwatch, Apple Watch, Fitbit, fitness tracker, AirTag, GPS, Garmin',
      'mobile phone, mobile, telephone, handset, landline, flip phone, phone cover, iPhone cover, tablet cover, tablet stand, tablet holder, laptop stand, tempered glass, MagSafe, OtterBox, Samsung tablet, Lenovo tablet, kids tablet, Surface Pro, ThinkPad, ultrabook, netbook, Mac mini, Apple Mac, Kobo, ebook, keycaps, trackball, wrist rest, gaming, barcode scanner, cash register, typewriter, plotter, inkjet, laserjet, imaging drum, laser toner, HP toner, Brother toner, HP, Epson, Brother printer',
      'external drive, disk, NAS, NVMe, DDR4, DDR5, memory module, PC case, case fan, CPU fan, thermal paste, network card, capture card, KVM switch, HDMI switch, HDMI splitter, wifi adapter, Bluetooth adapter, network adapter, laptop adapter, power adapter, AC adapter, travel adapter, lightning adapter, mesh router, range extender, repeater, hotspot, firewall, wifi, Bluetooth, USB-C, Thunderbolt, DisplayPort, VGA, SATA, charging cord, charger cord, charger cable, phone cable, iPhone cable, data cable, printer cable, optical cable, VGA cable, SATA cable, DisplayPort cable, RCA cable, XLR cable, charging station, charging stand, SanDisk, Seagate, Netgear, TP-Link, Belkin, Razer, Corsair, Nvidia, GeForce, Ryzen, Intel, Motorola, Xiaomi, Huawei, OnePlus, Wacom',
    ],
  },
  // Audio, video and games
  {
    categories: ['other'],
    entries: [
      '📺 TV, television, projector, projector screen, remote, remote control, antenna, Apple TV, Roku, Chromecast, Fire Stick',
      '🎧 headphones, earphones, earbuds, headset, AirPods',
      '🔊 speakers, soundbar, subwoofer, amplifier, receiver, stereo, home theater, Alexa, Echo Dot',
      'radio, walkie talkie, turntable, record player, DVD player, CD player, MP3 player, player, recorder, boombox',
      '🎤 microphone, mic, karaoke, audio interface',
      '📷 camera, camcorder, DSLR, GoPro, dash cam, Polaroid, Instax, lens, lens cap, lens filter, tripod, gimbal, ring light, camera strap',
      'drone, binoculars, telescope, microscope',
      '🎮 video game, game console, PlayStation, PS5, PS4, Xbox, Nintendo, Nintendo Switch, game controller, Xbox controller, PS5 controller, gamepad, joystick, VR headset',
      'Sony, Bose, JBL, Sonos, Logitech, Lenovo, Dell, Asus, Acer, Canon, Nikon, Anker, Microsoft',
      'OLED, QLED, HDTV, set-top box, cable box, streaming stick, satellite dish, TV aerial, DVR, VCR, tuner, preamp, DAC, equalizer, hi-fi, loudspeaker, woofer, tweeter, surround sound, sound system, PA system, mixing console, DJ controller, MIDI controller, pop filter, mic stand, speaker stand, ear tips, ear pads, Walkman, iPod, jukebox, dictaphone, megaphone, HomePod, Google Home, Echo Show, smart display, sat nav, radar detector, metal detector, head unit, transmitter, transceiver',
      'mirrorless, camera lens, lens hood, ND filter, UV filter, camera flash, speedlight, softbox, backdrop, green screen, monopod, viewfinder, camera film, instant film, monocular, night vision, quadcopter, DJI, Fujifilm, Kodak, Panasonic, Vizio, Hisense, TCL, Sennheiser, Skullcandy, Beats headphones',
      'Wii, Game Boy, Steam Deck, Oculus, Meta Quest, Joy-Con, DualSense, wireless controller, racing wheel, arcade, amiibo, Minecraft, Mario, Zelda, Fortnite, Roblox',
    ],
  },
];
