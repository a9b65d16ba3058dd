# Modelling helpers for occt-draw. Each returns the name of a new shape. Lengths are in mm and angles in degrees.

pload MODELING OCAFKERNEL XDE
set PI [expr {acos(-1)}]
set shape_count 0

proc create_name {} { return ::shape[incr ::shape_count] }

# Runs a Draw command whose first argument names its result. Draw evaluates numeric arguments such as "2*8".
proc create {command args} {
    set result [create_name]
    $command $result {*}$args
    return $result
}

proc translate_shape {shape x y z} {
    set result [create_name]
    copy $shape $result
    ttranslate $result $x $y $z
    return $result
}

proc rotate_shape {shape axis angle} {
    set result [create_name]
    copy $shape $result
    trotate $result 0 0 0 {*}[dict get {x {1 0 0} y {0 1 0} z {0 0 1}} $axis] $angle
    return $result
}

proc combine_shapes {operation shape tools} {
    foreach tool $tools { set shape [create $operation $shape $tool] }
    return [lindex [explode $shape So] 0]
}

proc fuse_shapes {shape args} { create unifysamedom [combine_shapes bfuse $shape $args] }

proc cut_shapes {shape args} { combine_shapes bcut $shape $args }

# Returns count copies of shape on a circle about Z.
proc repeat_on_circle {shape radius count {start_angle 0}} {
    set copies {}
    for {set index 0} {$index < $count} {incr index} {
        lappend copies [rotate_shape [translate_shape $shape $radius 0 0] z [expr {$start_angle + 360.0 * $index / $count}]]
    }
    return $copies
}

proc create_cylinder {radius bottom top} { translate_shape [create pcylinder $radius ($top)-($bottom)] 0 0 $bottom }

proc create_box {x0 y0 z0 x1 y1 z1} { create box $x0 $y0 $z0 ($x1)-($x0) ($y1)-($y0) ($z1)-($z0) }

proc extrude_face {face bottom top} { translate_shape [create prism $face 0 0 ($top)-($bottom)] 0 0 $bottom }

proc create_rounded_plate {x0 y0 x1 y1 radius bottom top} {
    set length ($x1)-($x0)-2*$radius
    set width ($y1)-($y0)-2*$radius
    set corner [list C $radius 90]
    extrude_face [create profile F $x0+$radius $y0 X $length {*}$corner L $width {*}$corner L $length {*}$corner L $width {*}$corner] \
        $bottom $top
}

# Revolves a polygon, given as "radius z radius z ...", about Z.
proc create_revolution {section} {
    set points {}
    foreach {radius z} [concat $section [lrange $section 0 1]] { lappend points $radius 0 $z }
    create revol [create mkplane [create polyline {*}$points]] 0 0 0 0 0 1 360
}

# Returns a hexagonal prism from z = 0 with a chamfered top.
proc create_hexagon {radius height} {
    set points {}
    for {set index 0} {$index <= 6} {incr index} { lappend points {*}[convert_polar $radius [expr {$index % 6 * $::PI / 3}]] }
    set chamfer [create_revolution [list 0 0 $radius*1.05 0 $radius*1.05 $height-$radius*0.15 $radius*0.8 $height 0 $height]]
    combine_shapes bcommon [extrude_face [create mkplane [create polyline {*}$points]] 0 $height] $chamfer
}

proc convert_polar {radius angle} { list [expr {$radius * cos($angle)}] [expr {$radius * sin($angle)}] 0 }

proc create_line_edge {start end} { create edge [create vertex {*}$start] [create vertex {*}$end] }

# Returns the parabola through three points.
proc create_curved_edge {start middle end} {
    set control [lmap a $start b $middle c $end {expr {2 * $b - ($a + $c) / 2}}]
    create mkedge [create beziercurve 3 {*}$start {*}$control {*}$end]
}

# Returns a spur gear blank with 20 degree involute teeth, centred on the origin, with a tooth on +X.
proc create_gear {module tooth_count width} {
    set pitch_radius [expr {$module * $tooth_count / 2.0}]
    set base_radius [expr {$pitch_radius * cos($::PI / 9)}]
    set radii [lmap height {-1.25 0 1} {expr {$pitch_radius + $height * $module}}]
    set half_angles [lmap radius $radii {
        set pressure [expr {acos(min(1, $base_radius / $radius))}]
        expr {0.48 * $::PI / $tooth_count + tan($::PI / 9) - $::PI / 9 - tan($pressure) + $pressure}
    }]
    set edges {}
    set pitch_angle [expr {2 * $::PI / $tooth_count}]
    for {set index 0} {$index < $tooth_count} {incr index} {
        set rising [lmap radius $radii half $half_angles {convert_polar $radius [expr {$index * $pitch_angle - $half}]}]
        set falling [lmap radius $radii half $half_angles {convert_polar $radius [expr {$index * $pitch_angle + $half}]}]
        set next_root [convert_polar [lindex $radii 0] [expr {($index + 1) * $pitch_angle - [lindex $half_angles 0]}]]
        lappend edges [create_curved_edge {*}$rising] [create_line_edge [lindex $rising 2] [lindex $falling 2]] \
            [create_curved_edge {*}[lreverse $falling]] [create_line_edge [lindex $falling 0] $next_root]
    }
    extrude_face [create mkplane [create wire {*}$edges]] -$width/2 $width/2
}

# Adds shape to the document as a part. finish is "material density red green blue opacity", with sRGB channels to 255.
proc define_part {name finish shape} {
    lassign $finish material density red green blue opacity
    set part [create_name]
    # The compound keeps the shape's own position out of the assembly structure.
    compound {*}$shape $part
    set label [XAddShape ::document $part 0]
    SetName ::document $label $name
    XSetColor ::document $label {*}[lmap channel [list $red $green $blue] {expr {(($channel / 255.0 + 0.055) / 1.055) ** 2.4}}] $opacity s
    XSetMaterial ::document $label $material $density
    return $part
}

# Adds an assembly of positioned parts and assemblies to the document.
proc define_assembly {name args} {
    set label [XNewShape ::document]
    foreach component $args { XAddComponent ::document $label $component }
    SetName ::document $label $name
    XUpdateAssemblies ::document
    create XGetShape ::document $label
}
