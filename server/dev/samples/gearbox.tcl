# Writes gearbox.step, a two-stage spur reduction gearbox. Run it in this directory: occt-draw -b -f gearbox.tcl
#
# The shafts lie along Y in the plane z = 0, where the housing is split. Parts that turn are modelled along Z.

source modeling.tcl
XNewDoc document

set blue_paint {"Cast iron EN-GJL-250" 7.2 52 112 178 1}
set light_blue_paint {"Cast iron EN-GJL-250" 7.2 84 152 214 1}
set aluminium {"Aluminium EN AC-46000" 2.7 238 242 248 1}
set steel {"Steel C45" 7.85 200 207 216 1}
set gear_steel {"Steel 16MnCr5" 7.85 142 154 170 1}
set bearing_steel {"Steel 100Cr6" 7.81 226 230 236 1}
set black_steel {"Steel 8.8, black oxide" 7.85 66 72 84 1}
set yellow_steel {"Steel C15E, yellow zinc" 7.85 240 208 84 1}
set bronze {"Bronze CuSn12" 8.7 222 192 96 1}
set key_steel {"Steel C45K" 7.85 126 104 200 1}
set clear_plastic {"Polycarbonate" 1.2 200 230 245 0.3}

set input_x -85
set output_x 109.5
# Each shaft's x, bearing radius, boss radius and cover screw count.
set bearing_seats [list $input_x 26 39 4  0 26 39 4  $output_x 36 50 6]
set flange_bolt_positions {-137 -42  -137 42  49 -58.5  49 58.5  182 -58.5  182 58.5  222 -28  222 28}
set window_screw_positions {-62 -36  -62 36  0 -36  0 36  62 -36  62 36}
# The roof is tangent to circles of radius 68 at x = -58 and of radius 102 about the output shaft.
set roof_angle [expr {asin(34 / 167.5) * 180 / $PI}]

# Turns a shape from the Z axis onto the shaft at x. Its +Z then points to the front, -Y.
proc align_with_shaft {shape x} { translate_shape [rotate_shape $shape x 90] $x 0 0 }

proc flip_shape {shape} { rotate_shape $shape y 180 }

# Moves a shape from the plane z = 0 onto the middle of the sloped roof.
proc align_with_roof {shape} { translate_shape [rotate_shape [translate_shape $shape 82 0 68] y -$::roof_angle] -58 0 0 }

proc create_roof_solid {inset} {
    set roof_length [expr {167.5 * cos($::roof_angle * $::PI / 180)}]
    set face [create profile F 211.5-$inset 0 D 0 1 C 102-$inset 90+$::roof_angle L $roof_length C 68-$inset 90-$::roof_angle]
    align_with_shaft [extrude_face $face -50+$inset 50-$inset] 0
}

# Adds the flange and the bearing seats to one half of the housing. side is 1 for the upper half and -1 for the lower.
proc finish_housing_half {body cavity side} {
    set additions [create_rounded_plate -148 -67 233 67 22 [expr {min(0, 10 * $side)}] [expr {max(0, 10 * $side)}]]
    set removals [list $cavity [create_box -300 -100 [expr {min(0, -200 * $side)}] 300 100 [expr {max(0, -200 * $side)}]]]
    foreach {x bearing_radius boss_radius screw_count} $::bearing_seats {
        lappend additions [align_with_shaft [create_cylinder $boss_radius -70 70] $x]
        lappend removals [align_with_shaft [create_cylinder $bearing_radius -71 71] $x]
        foreach hole [repeat_on_circle [create_cylinder 2.5 57 71] $boss_radius-6.5 $screw_count [expr {180 / $screw_count}]] {
            lappend removals [align_with_shaft $hole $x] [align_with_shaft [flip_shape $hole] $x]
        }
    }
    foreach {x y} $::flange_bolt_positions { lappend removals [translate_shape [create_cylinder 4.2 -11 11] $x $y 0] }
    cut_shapes [fuse_shapes $body {*}$additions] {*}$removals
}

proc create_lower_housing {} {
    set base [cut_shapes [create_rounded_plate -136 -90 221 90 16 -118 -102] [create_box -50 -91 -119 135 91 -113]]
    foreach {x y} {-114 -72  -114 72  199 -72  199 72} {
        set base [cut_shapes $base [translate_shape [create_revolution {0 -119 6.5 -119 6.5 -104 12 -104 12 -101 0 -101}] $x $y 0]]
    }
    set rib [create prism [create mkplane [create polyline -4 -66 -20  -4 66 -20  -4 84 -103  -4 -84 -103  -4 -66 -20]] 8 0 0]
    set ribs [lmap x [list $::input_x 0 $::output_x] {translate_shape $rib $x 0 0}]
    set body [fuse_shapes [create_rounded_plate -126 -50 211.5 50 12 -103 0] $base {*}$ribs]
    set body [cut_shapes $body [translate_shape [align_with_shaft [create_cylinder 9 40 51] 55] 0 0 -68]]
    finish_housing_half $body [create_rounded_plate -118 -42 203.5 42 5 -98 1] -1
}

proc create_upper_housing {} {
    set body [fuse_shapes [create_roof_solid 0] [align_with_roof [create_rounded_plate -71 -45 71 45 10 -2 4]] \
        [translate_shape [create_cylinder 14 90 107] 118 0 0]]
    set holes [lmap {x y} $::window_screw_positions {align_with_roof [translate_shape [create_cylinder 2.5 -7 5] $x $y 0]}]
    set body [cut_shapes $body [align_with_roof [create_rounded_plate -54 -28 54 28 8 -12 5]] {*}$holes \
        [translate_shape [create_cylinder 5 96 108] 118 0 0]]
    finish_housing_half $body [create_roof_solid 8] 1
}

proc define_bearing {name inner_radius outer_radius ball_count} {
    set pitch_radius [expr {($inner_radius + $outer_radius) / 2.0}]
    set ball_radius [expr {($outer_radius - $inner_radius) * 0.29}]
    set groove [create ptorus $pitch_radius $ball_radius+0.05]
    set shoulder [expr {$ball_radius * 0.65}]
    set rings [lmap {from to} [list $inner_radius $pitch_radius-$shoulder $pitch_radius+$shoulder $outer_radius] {
        cut_shapes [create_revolution [list $from -8 $to -8 $to 8 $from 8]] $groove
    }]
    define_assembly "Ball bearing $name" \
        [define_part "Inner ring $name" $::bearing_steel [lindex $rings 0]] \
        [define_part "Balls $name" $::gear_steel [repeat_on_circle [create psphere $ball_radius] $pitch_radius $ball_count]] \
        [define_part "Outer ring $name" $::bearing_steel [lindex $rings 1]]
}

# Returns a parallel key that is sunk halfway into a shaft, on its +Y side.
proc create_key {shaft_radius width center length} {
    set key [create_rounded_plate -$width/2.0 -$length/2.0 $width/2.0 $length/2.0 [expr {$width * 0.45}] -3 3]
    translate_shape [rotate_shape $key x 90] 0 $shaft_radius-0.5 $center
}

# Returns a gear with a hub, a thin web and lightening holes.
proc create_wheel {module tooth_count width bore_radius tooth_phase} {
    set hub_radius [expr {$bore_radius + 10}]
    set rim_radius [expr {$module * ($tooth_count / 2.0 - 4)}]
    set recess [create_revolution [list $hub_radius+2 5 $rim_radius-2 5 $rim_radius $width/2+1 $hub_radius $width/2+1]]
    set holes [repeat_on_circle [create_cylinder ($rim_radius-$hub_radius)*0.32 -6 6] ($rim_radius+$hub_radius)/2 6]
    cut_shapes [rotate_shape [create_gear $module $tooth_count $width] z 360*$tooth_phase/$tooth_count] \
        [create_cylinder $bore_radius -$width $width] $recess [flip_shape $recess] {*}$holes
}

# Defines a cover with its screws. A shaft_radius of 0 gives a closed cover.
proc define_cover {name bearing_radius boss_radius screw_count shaft_radius} {
    set section [list $shaft_radius 70 $bearing_radius-4 70 $bearing_radius-4 62 $bearing_radius 62 $bearing_radius 70 $boss_radius 70 \
        $boss_radius 75 $boss_radius-1.5 76.5 $bearing_radius 76.5 $bearing_radius-3 81 $shaft_radius 81]
    set screw_circle [list $boss_radius-6.5 $screw_count [expr {180 / $screw_count}]]
    set cover [cut_shapes [create_revolution $section] {*}[repeat_on_circle [create_cylinder 2.7 69 78] {*}$screw_circle]]
    define_assembly "$name with screws" [define_part $name $::aluminium $cover] \
        {*}[repeat_on_circle [translate_shape $::cap_screw 0 0 76.5] {*}$screw_circle]
}

set cap_screw [define_part "Cap screw M5 x 16" $black_steel [cut_shapes \
    [create_revolution {0 -16 2.5 -16 2.5 0 4.3 0 4.3 4.5 3.8 5 0 5}] [translate_shape [create_hexagon 2.3 6] 0 0 2]]]
set hex_bolt [define_part "Hex bolt M8 x 32" $steel [fuse_shapes [create_hexagon 7.5 5.5] [create_cylinder 4 -32 0]]]
set hex_nut [define_part "Hex nut M8" $steel [cut_shapes [create_hexagon 7.5 6.5] [create_cylinder 4 -1 8]]]
set small_bearing [define_bearing 6205 12.5 26 9]
set large_bearing [define_bearing 6207 17.5 36 10]
set small_bearings [list [translate_shape $small_bearing 0 0 54] [translate_shape $small_bearing 0 0 -54]]
set large_bearings [list [translate_shape $large_bearing 0 0 54] [translate_shape $large_bearing 0 0 -54]]

set window_holes [lmap {x y} $window_screw_positions {translate_shape [create_cylinder 2.7 0 12] $x $y 0}]
set window [define_assembly "Inspection window" \
    [define_part "Window pane" $clear_plastic [cut_shapes [create_rounded_plate -70 -44 70 44 9 4 7] {*}$window_holes]] \
    [define_part "Window frame" $aluminium [cut_shapes [create_rounded_plate -70 -44 70 44 9 7 10] \
        [create_rounded_plate -54 -28 54 28 8 6 11] {*}$window_holes]] \
    {*}[lmap {x y} $window_screw_positions {translate_shape $cap_screw $x $y 10}]]
set lifting_eye [fuse_shapes [create_revolution {0 -10 5 -10 5 0 12 0 12 3 7 9 0 9}] \
    [translate_shape [rotate_shape [create ptorus 15 4.5] x 90] 0 0 22]]
set oil_plug [fuse_shapes [translate_shape [create_hexagon 14 7] 0 0 52] [create_revolution {0 42 9 42 9 50 16 50 16 52 0 52}]]
set housing [define_assembly "Housing" \
    [define_part "Lower housing" $blue_paint [create_lower_housing]] \
    [define_part "Upper housing" $light_blue_paint [create_upper_housing]] \
    [align_with_roof $window] \
    [translate_shape [define_part "Lifting eye M10" $yellow_steel $lifting_eye] 118 0 107] \
    [translate_shape [align_with_shaft [define_part "Oil level plug" $bronze $oil_plug] 55] 0 0 -68] \
    [define_assembly "Flange fasteners" \
        {*}[lmap {x y} $flange_bolt_positions {translate_shape $hex_bolt $x $y 10}] \
        {*}[lmap {x y} $flange_bolt_positions {translate_shape [flip_shape $hex_nut] $x $y -10}]]]

set closed_small_cover [define_cover "End cover 52" 26 39 4 0]

set pulley_key [create_key 11 6 110 28]
set pinion_shaft [fuse_shapes [translate_shape [create_gear 2.5 17 30] 0 0 22] \
    [create_revolution {0 -62 12.5 -62 12.5 -46 15 -46 15 46 12.5 46 12.5 92 11 92 11 131 10 132 0 132}]]
set pulley [create_revolution {11 92 48 92 48 95 38 99 38 103 48 107 48 111 38 115 38 119 48 123 48 126 33 126 31 112 20 112 19 128 11 128}]
set input_shaft [define_assembly "Input shaft" \
    [define_part "Pinion shaft, 17 teeth" $steel [cut_shapes $pinion_shaft $pulley_key]] {*}$small_bearings \
    [define_part "V-belt pulley" $black_steel [cut_shapes $pulley $pulley_key {*}[repeat_on_circle [create_cylinder 4 91 113] 25.5 6]]] \
    [define_part "Key 6 x 28" $key_steel $pulley_key] \
    [define_cover "Input cover" 26 39 4 13] [flip_shape $closed_small_cover]]

set wheel_key [create_key 15 8 22 22]
set counter_shaft [fuse_shapes [translate_shape [create_gear 3 18 40] 0 0 -18] \
    [create_revolution {0 -62 12.5 -62 12.5 -46 18 -46 18 9 15 9 15 46 12.5 46 12.5 62 0 62}]]
set intermediate_shaft [define_assembly "Intermediate shaft" \
    [define_part "Pinion shaft, 18 teeth" $gear_steel [cut_shapes $counter_shaft $wheel_key]] \
    [define_part "Gear wheel, 51 teeth" $bronze \
        [cut_shapes [translate_shape [create_wheel 2.5 51 26 15 0] 0 0 22] [create_box -4 0 0 4 17.7 40]]] \
    [define_part "Key 8 x 22" $key_steel $wheel_key] \
    [define_part "Spacer 30" $black_steel [create_revolution {15 35 19 35 19 45.5 15 45.5}]] \
    {*}$small_bearings $closed_small_cover [flip_shape $closed_small_cover]]

set output_key [create_key 20 10 -18 30]
set coupling_key [create_key 16 10 -114 34]
set main_shaft [create_revolution \
    {0 -138 15 -138 16 -137 16 -92 17.5 -92 17.5 -46 20 -46 20 0 25 0 25 8 21 8 21 46 17.5 46 17.5 62 0 62}]
set coupling [cut_shapes [create_revolution {16 -92 26 -92 28 -122 52 -122 54 -124 54 -134 52 -136 16 -136}] \
    [create_box -5 0 -140 5 18.7 -90] {*}[repeat_on_circle [create_cylinder 5 -137 -121] 41 6]]
set output_shaft [define_assembly "Output shaft" \
    [define_part "Main shaft" $steel [cut_shapes $main_shaft $output_key $coupling_key]] \
    [define_part "Gear wheel, 55 teeth" $bronze \
        [cut_shapes [translate_shape [create_wheel 3 55 36 20 0] 0 0 -18] [create_box -5 0 -40 5 22.7 1]]] \
    [define_part "Key 10 x 30" $key_steel $output_key] \
    [define_part "Spacer 40" $black_steel [create_revolution {20 -45.5 24 -45.5 24 -36 20 -36}]] {*}$large_bearings \
    [define_part "Coupling flange" $gear_steel $coupling] [define_part "Key 10 x 34" $key_steel $coupling_key] \
    [define_cover "End cover 72" 36 50 6 0] [flip_shape [define_cover "Output cover" 36 50 6 18]]]

define_assembly "Reduction gearbox" $housing [align_with_shaft $input_shaft $input_x] \
    [align_with_shaft $intermediate_shaft 0] [align_with_shaft $output_shaft $output_x]

param write.surfacecurve.mode Off
WriteStep document gearbox.step
