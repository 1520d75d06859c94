#!/bin/bash
# Renders the app icons and launch images of both platforms from the SVG files
# in this directory. Requires rsvg-convert (librsvg) and convert (ImageMagick).
set -euo pipefail
cd "$(dirname "$0")"

android_resources=../../android/app/src/main/res
ios_catalog=../../ios/Pennyshelf/Images.xcassets
layer_directory=$(mktemp -d)
trap 'rm -r "$layer_directory"' EXIT

# Centers a layer on a square canvas. Both sizes are in pixels.
write_image() {
  local layer_name=$1 layer_size=$2 canvas_size=$3 output_path=$4
  mkdir -p "$(dirname "$output_path")"
  convert "$layer_directory/$layer_name.png" -resize "$layer_size" \
    -background none -gravity center -extent "${canvas_size}x$canvas_size" \
    -strip "PNG32:$output_path"
}

# The App Store rejects a default icon that has an alpha channel.
write_opaque_image() {
  local layer_name=$1 output_path=$2
  convert "$layer_directory/$layer_name.png" -background black -alpha remove \
    -alpha off -strip "PNG24:$output_path"
}

write_android_images() {
  local density_name=$1 dpi=$2
  local mipmap_directory=$android_resources/mipmap-$density_name
  local drawable_directory=$android_resources/drawable-$density_name
  # A launcher shows the central 72 dp of an adaptive icon's 108 dp.
  local visible_size=$((72 * dpi / 160)) adaptive_size=$((108 * dpi / 160))

  write_image rounded $((44 * dpi / 160)) $((48 * dpi / 160)) "$mipmap_directory/ic_launcher.png"
  write_image background $adaptive_size $adaptive_size "$mipmap_directory/ic_launcher_background.png"
  write_image foreground $visible_size $adaptive_size "$mipmap_directory/ic_launcher_foreground.png"
  write_image monochrome $visible_size $adaptive_size "$mipmap_directory/ic_launcher_monochrome.png"
  # The splash screen clips its 288 dp image to a circle of 192 dp.
  write_image rounded $((128 * dpi / 160)) $((288 * dpi / 160)) "$drawable_directory/launch_icon.png"
}

for layer_name in background foreground monochrome; do
  rsvg-convert --width 1024 "$layer_name.svg" >"$layer_directory/$layer_name.png"
done
convert "$layer_directory"/{background,foreground}.png -composite "$layer_directory/square.png"
convert -size 1024x1024 xc:none -draw 'roundrectangle 0,0 1023,1023 230,230' \
  "$layer_directory/square.png" -compose SrcIn -composite "$layer_directory/rounded.png"

write_android_images mdpi 160
write_android_images hdpi 240
write_android_images xhdpi 320
write_android_images xxhdpi 480
write_android_images xxxhdpi 640
write_image square 512 512 google-play.png

write_opaque_image square "$ios_catalog/AppIcon.appiconset/AppIcon.png"
write_opaque_image monochrome "$ios_catalog/AppIcon.appiconset/AppIcon-tinted.png"
write_image foreground 1024 1024 "$ios_catalog/AppIcon.appiconset/AppIcon-dark.png"
write_image rounded 256 256 "$ios_catalog/LaunchIcon.imageset/LaunchIcon@2x.png"
write_image rounded 384 384 "$ios_catalog/LaunchIcon.imageset/LaunchIcon@3x.png"
